import { KIND_RULES, type ReadingKind } from '@/core/health/kinds';
import type { Measurement } from '@/core/health/reading';
import { roundTo, unitSymbol, type Unit, type UnitSystem } from '@/core/units';
import { durationIn } from './amounts';
import { sayDuration } from './phrasing';

const KIND_WORDS: [ReadingKind, RegExp][] = [
  ['heartRate', /\b(?:heart ?(?:rate|beat)|pulse|bpm|beats (?:per|a) minute)\b/],
  ['bodyFat', /\bbody ?fat\b/],
  ['temperature', /\b(?:temperature|temp|fever)\b/],
  ['waist', /\bwaist\b/],
  ['hip', /\bhips?\b/],
  ['chest', /\bchest\b/],
  ['weight', /\b(?:weigh(?:t|ed)?|kg|kilos?|kilograms?|pounds|lbs?|stones?)\b/],
  ['height', /\b(?:height|tall)\b/],
  ['water', /\b(?:water|drank|drunk)\b/],
  ['sittingMin', /\b(?:sat|sit|sitting|seated)\b/],
  ['standingMin', /\b(?:stood|stand|standing)\b/],
  [
    'activeMin',
    /\b(?:activ(?:e|ity)|exercis\w+|walk\w*|work(?:ed|ing)? ?out|ran|run|running|jog\w*|cycl\w+|yoga|swim\w*|swam)\b/,
  ],
];

/** Each spoken unit, with the stored unit and how many of those it is. */
const UNIT_WORDS: [RegExp, Unit, number][] = [
  [/\b(?:kg|kilos?|kilograms?)\b/, 'kg', 1],
  [/\b(?:pounds?|lbs?)\b/, 'lb', 1],
  [/\b(?:fahrenheit|f)\b/, 'F', 1],
  [/\b(?:celsius|centigrade|c)\b/, 'C', 1],
  [/\b(?:cm|centimet\w+)\b/, 'cm', 1],
  [/\bmet(?:er|re)s?\b/, 'cm', 100],
  [/\binch/, 'in', 1],
  [/\b(?:ml|millilit\w+)\b/, 'ml', 1],
  [/\b(?:l|lit(?:er|re)s?)\b/, 'ml', 1000],
  [/\b(?:oz|ounces?)\b/, 'floz', 1],
  [/\b(?:glass(?:es)?|cups?)\b/, 'ml', 250],
  [/\bbottles?\b/, 'ml', 500],
];
const HIGHEST_CELSIUS = 60;

export const kindIn = (words: string): ReadingKind | undefined => KIND_WORDS.find(([, said]) => said.test(words))?.[0];

export function measure(kind: ReadingKind, said: string, system: UnitSystem): Measurement | undefined {
  const usual = KIND_RULES[kind].units[system];
  const seconds = usual === 'min' ? durationIn(said.replace(/(\d) \w+ (minutes)/, '$1 $2')) : undefined;
  if (seconds) return { kind, value: roundTo(seconds / 60, 1), unit: 'min' };
  const words = said
    .replace(/\b(\d{2,3}) (\d)\b/, kind === 'temperature' ? '$1.$2' : '$&')
    .replace(/\bhalf an? /, '0.5 ')
    .replace(/\b(?:an?|another) (?=glass|cup|bottle|lit)/, '1 ')
    .replace(/(\d)(?=[a-z°])/g, '$1 ');
  const [, large, name, small = 0] = /([\d.]+) (stones?|feet|foot|ft)(?: (?:and )?([\d.]+))?/.exec(words) ?? [];
  if (name) {
    const isStone = name.startsWith('stone');
    return {
      kind,
      value: roundTo(Number(large) * (isStone ? 14 : 12) + Number(small), 2),
      unit: isStone ? 'lb' : 'in',
    };
  }
  const value = Number(/\d+(?:\.\d+)?/.exec(words.replace(/(\d),(\d{3})/, '$1$2'))?.[0]);
  if (Number.isNaN(value)) return undefined;
  const implied = kind === 'temperature' ? (value > HIGHEST_CELSIUS ? 'F' : 'C') : usual;
  const [, unit = implied, scale = 1] = UNIT_WORDS.find(([spoken]) => spoken.test(words)) ?? [];
  return { kind, value: roundTo(value * scale, 2), unit };
}

export function sayAmount(value: number, unit: Unit): string {
  if (unit === 'min') return sayDuration(Math.round(value) * 60);
  return `${roundTo(value, 1)} ${{ lb: 'pounds', in: 'inches', floz: 'fluid ounces' }[unit as string] ?? unitSymbol(unit)}`;
}
