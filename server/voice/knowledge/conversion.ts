import { spokenNumber } from './digits';
import { loadMath } from './math-library';

/** The library's name, then the singular, the plural and other ways to say it. Volumes are US measures. */
const MEASURES = [
  'mm|millimetre|millimetres|mm',
  'cm|centimetre|centimetres|cm',
  'm|metre|metres|m',
  'km|kilometre|kilometres|km',
  'inch|inch|inches',
  'ft|foot|feet|ft',
  'yd|yard|yards',
  'mi|mile|miles',
  'mg|milligram|milligrams|mg',
  'g|gram|grams|g',
  'kg|kilogram|kilograms|kg|kilo|kilos',
  'tonne|tonne|tonnes',
  'oz|ounce|ounces|oz',
  'lbm|pound|pounds|lb|lbs',
  'stone|stone|stone|stones',
  'ml|millilitre|millilitres|ml',
  'l|litre|litres|l',
  'floz|fluid ounce|fluid ounces|fl oz|ounce|ounces|oz',
  'floz|tablespoon|tablespoons|tbsp',
  'floz|teaspoon|teaspoons|tsp',
  'cup|cup|cups',
  'pint|US pint|US pints|pint|pints',
  'quart|quart|quarts',
  'gallon|US gallon|US gallons|gallon|gallons',
  'degC|degree Celsius|degrees Celsius|celsius|centigrade|c',
  'degF|degree Fahrenheit|degrees Fahrenheit|fahrenheit|f',
  'K|kelvin|kelvin',
  'km/h|kilometre an hour|kilometres an hour|km/h|kph|kilometres per hour',
  'mi/h|mile an hour|miles an hour|mph|miles per hour',
  'm2|square metre|square metres',
  'sqft|square foot|square feet',
  'acre|acre|acres',
  'hectare|hectare|hectares',
  's|second|seconds',
  'minute|minute|minutes',
  'hour|hour|hours',
  'day|day|days',
  'week|week|weeks',
  'month|month|months',
  'year|year|years',
  'kB|kilobyte|kilobytes|kb',
  'MB|megabyte|megabytes|mb',
  'GB|gigabyte|gigabytes|gb',
  'TB|terabyte|terabytes|tb',
].map((line) => {
  const [unit = '', one = '', many = '', ...others] = line.split('|');
  // The library's spoons are metric, and so do not divide its cup.
  const size = one === 'tablespoon' ? 1 / 2 : one === 'teaspoon' ? 1 / 6 : 1;
  return { unit, size, one, many, names: [one, many, ...others] };
});
type Measure = (typeof MEASURES)[number];

const AMOUNT = String.raw`(?<amount>(?:-|minus )?\d+(?:\.\d+)?|half an? |an? )`;
const FEET_AND_INCHES = /\b(\d+) f(?:oo|ee)t (?:and )?(\d+)(?: inch(?:es)?)?/;
const FORMS = [
  new RegExp(
    `how many (?<to>.+?) (?:are there in|are in|is in|in|is|are|make up|make|per|equals?) ${AMOUNT}? ?(?<from>.+)$`,
  ),
  new RegExp(`(?<![\\w.])${AMOUNT} ?(?<from>.+?) (?:in|to|into|as|is how many) (?<to>.+)$`),
];

function measuresNamed(said = ''): Measure[] {
  const name = said
    .replace(/°|\bdegrees?\b/g, '')
    .replace(/(met|lit)er/g, '$1re')
    .trim();
  return MEASURES.filter(({ names }) => names.includes(name));
}

function amountOf(said = 'a'): number {
  if (said.startsWith('half')) return 0.5;
  return said.startsWith('a') ? 1 : Number(said.replace('minus ', '-'));
}

function spoken(value: number, { one, many }: Measure): string {
  const figure = spokenNumber(Math.abs(value) < 1e-10 ? 0 : value);
  return `${figure} ${figure === '1' ? one : many}`;
}

export function convertUnits(question: string): string | undefined {
  const said = question.replace(FEET_AND_INCHES, (_, feet, inches) => `${Number(feet) * 12 + Number(inches)} inches`);
  const slots = FORMS.map((form) => form.exec(said)?.groups).find(Boolean);
  if (!slots) return undefined;
  const targets = measuresNamed(slots.to);
  const otherDegrees = { degC: 'fahrenheit', degF: 'celsius' }[targets[0]?.unit ?? ''];
  const sources = measuresNamed(slots.from === 'degrees' ? otherDegrees : slots.from);
  if (!sources.length || !targets.length) return undefined;
  const { unit } = loadMath();
  const amount = amountOf(slots.amount);
  for (const from of sources) {
    const quantity = unit(amount * from.size, from.unit);
    const to = targets.find((target) => quantity.equalBase(unit(target.unit)));
    if (to) return `${spoken(amount, from)} is ${spoken(quantity.toNumber(to.unit) / to.size, to)}.`;
  }
  return "Those measure different things, so I can't convert them.";
}
