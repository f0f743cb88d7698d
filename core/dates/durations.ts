const UNIT_SECONDS = { h: 3600, m: 60, s: 1 } as Record<string, number>;
const UNIT = '(?:hours?|hrs?|minutes?|mins?|seconds?|secs?)';
const AMOUNT =
  '(?:half(?: an?| of an)?|(?:an? |[13] )?quarters?(?: of)?(?: an)?|a half|a couple(?: of)?|an?|\\d{1,4}(?:\\.\\d+)?)';
const PIECE = `${AMOUNT}(?: and a half)?(?: more)?[ -]?${UNIT}\\b(?: and a half)?`;

/** "An hour and a half", "2 hours 15 minutes": a pattern for text from `toDigits`. */
export const DURATION = `${PIECE}(?:,? (?:and )?${PIECE}){0,2}`;

function amountOf(piece: string): number {
  const count = parseFloat(piece) || 1;
  if (piece.includes('quarter')) return count / 4;
  if (/^(a )?half/.test(piece)) return 0.5;
  return (piece.includes('couple') ? 2 : count) + (piece.includes('and a half') ? 0.5 : 0);
}

export function secondsIn(duration: string): number {
  const pieces = duration.match(new RegExp(PIECE, 'g')) ?? [];
  const unitOf = (piece: string): number => UNIT_SECONDS[new RegExp(UNIT).exec(piece)?.[0][0] ?? 's'] ?? 1;
  return Math.round(pieces.reduce((sum, piece) => sum + amountOf(piece) * unitOf(piece), 0));
}
