const SMALL =
  'zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen'.split(
    ' ',
  );
const TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const SCALES: Record<string, number> = { thousand: 1e3, million: 1e6, billion: 1e9 };

const DIGIT = `(?:${SMALL.slice(0, 10).join('|')})\\b`;
const BELOW_100 = `(?:(?:${TENS.join('|')})(?:[ -]${DIGIT})?|${SMALL.join('|')}|\\d+(?:\\.\\d+)?)\\b`;
const SCALE = `(?:hundred|${Object.keys(SCALES).join('|')})\\b`;
const SPOKEN_NUMBER = new RegExp(`\\b(?:${BELOW_100}|a(?= ${SCALE}))(?: ${SCALE}(?:(?: and)? ${BELOW_100})?)*`, 'g');

function valueOf(phrase: string): string {
  if (/^[\d.]+$/.test(phrase)) return phrase;
  let total = 0;
  let group = 0;
  for (const word of phrase.split(/[ -]/)) {
    const scale = SCALES[word];
    if (scale) [total, group] = [total + group * scale, 0];
    else if (word === 'hundred') group *= 100;
    else if (word === 'a') group = 1;
    else if (TENS.includes(word)) group += (TENS.indexOf(word) + 2) * 10;
    else if (word !== 'and') group += SMALL.includes(word) ? SMALL.indexOf(word) : Number(word);
  }
  return String(total + group);
}

/** "Two hundred and five point five" becomes "205.5". */
export function withDigits(text: string): string {
  return text
    .replace(SPOKEN_NUMBER, valueOf)
    .replace(/(?:(\d) )?\bpoint((?: \d+)+)/g, (_, whole = '0', rest: string) => `${whole}.${rest.replaceAll(' ', '')}`)
    .replace(/(\d) and a half\b/g, '$1.5');
}

export function spokenNumber(value: number): string {
  const precision = Math.abs(value) < 1 ? { maximumSignificantDigits: 3 } : { maximumFractionDigits: 2 };
  return (value + 0).toLocaleString('en-US', precision).replace('-', 'minus ');
}
