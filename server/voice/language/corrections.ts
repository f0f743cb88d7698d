import { toDigits } from '@/core/dates/digits';

const MARKER =
  '(?:no|nope|sorry|wait|actually|oops|rather|or rather|i meant?|make (?:that|it)|scratch that|correction)';
/** The words between a slip and its repair. */
export const SLIP = `[,.]* (?:${MARKER}[,.]* )+`;

const NUMBER_SLIP = new RegExp(
  `\\d+(?:\\.\\d+)?(%| (?!${MARKER})[a-z/]+(?: (?:per|an) [a-z]+)?)?${SLIP}(?:to |by |level |for )?(\\d+(?:\\.\\d+)?)(%| [a-z])?`,
  'g',
);

/** "90 no 95 cm" is "95 cm". */
export function lastNumberSaid(words: string): string {
  return words.replace(NUMBER_SLIP, (_, unit = '', value: string, next?: string) => value + (next ?? unit));
}

/** "Call Bob, I mean Bill" is "Call Bill". */
export function lastWordSaid(text: string): string {
  return text.replace(/\S+,? (?:(?:no|sorry),? )?I meant?,? (?=\S+$)|\S+, (?:no|sorry),? (?=\S+$)/, '');
}

/** What follows the last slip, which may be a whole new request. */
export function afterSlip(text: string): string | undefined {
  const pieces = text.split(new RegExp(SLIP, 'i'));
  return pieces.length > 1 ? pieces.at(-1) : undefined;
}

const CHANGE =
  /^(?:(?:no|sorry|actually|wait|oops)[,.]? )*(?:(?:make|change|set|move) (?:it|that)(?: to| for)? |i (?:meant?|said) |how about |what about |rather )?/i;

/** The new part of "no, make it four instead". Undefined if the words correct nothing. */
export function correctionIn(text: string): string | undefined {
  const change = text.replace(CHANGE, '').replace(/,? instead$/i, '');
  const isRename = /^(?:call|name|rename) it /i.test(change);
  if (/^(?:that|it|this|i|not|thanks?)\b/i.test(change)) return undefined;
  return change && (change !== text || isRename) ? change : undefined;
}

/** The number in an answer, with "one forty" as 140. */
export function joinHundreds(words: string): string {
  return words.replace(/(?<![\d.])([12])[ :](\d\d)\b/g, '$1$2').replace(/(\d+) and a half\b/g, '$1.5');
}

export const digitsOf = (text: string): string => lastNumberSaid(toDigits(text).text);
