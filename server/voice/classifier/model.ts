import { strengthOf } from './features';

/** A sparse linear model. Each feature has pairs of an intent's position and its weight in hundredths. */
export interface Weights {
  intents: string[];
  features: Map<string, number[]>;
}

/** The file keeps one string, an entry a feature, which the type checker need not read through. */
export function unpack({ intents, table }: { intents: string[]; table: string }): Weights {
  const lines = table.split(';').map((line) => line.split(','));
  return { intents, features: new Map(lines.map(([feature = '', ...pairs]) => [feature, pairs.map(Number)])) };
}

/** Most training sentences are unsupported requests, far more than the assistant hears. */
const OTHER_HANDICAP = 1;

export function softmax(scores: number[]): number[] {
  const top = Math.max(...scores);
  const powers = scores.map((score) => Math.exp(score - top));
  const total = powers.reduce((sum, power) => sum + power);
  return powers.map((power) => power / total);
}

/** The intents, likeliest first. */
export function rank({ intents, features }: Weights, present: string[]): { intent: string; chance: number }[] {
  const scores = intents.map(() => 0);
  for (const feature of present) {
    const pairs = features.get(feature) ?? [];
    for (let at = 0; at < pairs.length; at += 2) {
      const position = pairs[at] ?? 0;
      scores[position] = (scores[position] ?? 0) + ((pairs[at + 1] ?? 0) / 100) * strengthOf(feature);
    }
  }
  const chances = softmax(scores.map((score, at) => score - (intents[at] === 'other' ? OTHER_HANDICAP : 0)));
  return intents.map((intent, at) => ({ intent, chance: chances[at] ?? 0 })).sort((a, b) => b.chance - a.chance);
}
