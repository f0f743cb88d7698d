/** Speech writes numbers many ways. Parsers read this one form, and map what they find back to the original. */

const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen';
const SMALL_ORDINALS =
  'zeroth first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth';
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety';

const VALUES = new Map<string, number>([
  ...[SMALL, SMALL_ORDINALS].flatMap((list) => list.split(' ').map((word, value) => [word, value] as const)),
  ...TENS.split(' ').map((word, at) => [word, 20 + at * 10] as const),
  ['twentieth', 20],
  ['thirtieth', 30],
]);

const anyOf = (list: string, from = 0, to?: number): string => `(?:${list.split(' ').slice(from, to).join('|')})\\b`;
const DIGIT = anyOf(SMALL, 1, 10);
const UNDER_100 = `(?:${anyOf(TENS)}(?:[ -]${DIGIT})?|${anyOf(SMALL)})`;
const UNDER_1000 = `(?:(?:(?:a|${UNDER_100}) )?hundred\\b(?: (?:and )?${UNDER_100})?|${UNDER_100})`;
const CARDINAL = `(?:(?:a|${UNDER_1000}) thousand\\b(?: (?:and )?${UNDER_1000})?|${UNDER_1000})`;
const ORDINAL = `(?:(?:(?:twenty|thirty)[ -])?${anyOf(SMALL_ORDINALS, 1)}|twentieth\\b|thirtieth\\b)(?! (?:timer|countdown))`;
const DECIMALS = ` point(?: (?:oh\\b|\\d+|${UNDER_100}))+`;

const SPOKEN = new RegExp(
  [
    `\\b(${ORDINAL})`,
    `\\b(${CARDINAL}|\\d+(?= point ))(${DECIMALS})?`,
    `\\b(?:oh|o) (${DIGIT})`,
    `([ap])(?:\\. ?m\\b\\.?| m\\b)`,
    `\\bto[- ](morrow|day|night)\\b(?! (?:of|care|shift|school|class))`,
  ].join('|'),
  'g',
);

function valueOf(words: string): number {
  let total = 0;
  for (const word of words.split(/[ -]/)) {
    if (word === 'hundred') total += (total % 100 || 1) * 100 - (total % 100);
    else if (word === 'thousand') total = (total || 1) * 1000;
    else total += VALUES.get(word) ?? (Number(word) || 0);
  }
  return total;
}

function rewrite(
  [whole, ordinal, cardinal, decimals, afterOh, meridiem, day]: RegExpMatchArray,
  before: string,
): string {
  if (ordinal) return `${valueOf(ordinal)}th`;
  if (afterOh) return /\d $/.test(before) ? `0${valueOf(afterOh)}` : `oh ${valueOf(afterOh)}`;
  if (meridiem) return /\d ?$/.test(before) ? `${meridiem}m` : whole;
  if (day) return `to${day}`;
  const fraction = decimals?.split(' ').slice(2).map(valueOf).join('');
  return `${valueOf(cardinal ?? '')}${fraction ? `.${fraction}` : ''}`;
}

export interface Span {
  index: number;
  length: number;
}

export interface Digits {
  /** Lower case, with "seventy-two" as `72`, "first" as `1th` and "a. m." as `am`. */
  text: string;
  original(start: number, end: number): Span;
}

export function toDigits(source: string): Digits {
  // Only ASCII is lowered, since other letters may change length.
  const lower = source.replace(/[A-Z]/g, (letter) => letter.toLowerCase()).replace(/’/g, "'");
  const starts: number[] = [];
  const ends: number[] = [];
  let text = '';
  let read = 0;
  const copyTo = (end: number): void => {
    text += lower.slice(read, end);
    for (; read < end; read++) {
      starts.push(read);
      ends.push(read + 1);
    }
  };
  for (const match of lower.matchAll(SPOKEN)) {
    copyTo(match.index);
    const written = rewrite(match, text.slice(-2));
    read += match[0].length;
    text += written;
    starts.push(...Array<number>(written.length).fill(match.index));
    ends.push(...Array<number>(written.length).fill(read));
  }
  copyTo(lower.length);
  return {
    text,
    original(start, end) {
      const index = starts[start] ?? source.length;
      return { index, length: Math.max(0, (ends[end - 1] ?? index) - index) };
    },
  };
}
