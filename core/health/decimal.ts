import { addsUp, type ReadingKind } from './kinds';

/** A comma or a point marks the decimals, in every locale. Anything that is not one plain number is NaN. */
export function parseDecimal(text: string): number {
  const plain = text
    .trim()
    .replace(/[,\u066b]/, '.')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
  return /^[+-]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) : NaN;
}

/** Only minutes and water reach the thousands, and neither is written with three decimals: 1,500 ml is 1500. */
export function parseAmount(text: string, kind: ReadingKind): number {
  return parseDecimal(addsUp(kind) ? text.trim().replace(/^([1-9]\d?),(\d{3})(?=\.|$)/, '$1$2') : text);
}
