// Trains the intent classifier. Usage: npx tsx scripts/train-intents.ts TRAIN.jsonl
// A row is {text, intents}, and any of its intents is right. docs/voice.md names the data.
import { readFileSync, writeFileSync } from 'node:fs';
import { featuresOf, strengthOf, wordsOf } from '@/server/voice/classifier/features';
import { softmax } from '@/server/voice/classifier/model';

const FOLDER = new URL('../server/voice/classifier/', import.meta.url);
const EPOCHS = 14;
const RATE = 0.12;
const DROPOUT = 0.2;
const COMMON_COUNT = 3;
const OWN_REPEATS = 2;
const SMALLEST_WEIGHT = 0.08;

interface Row {
  text: string;
  intents: string[];
}

function readRows(file: string | URL): Row[] {
  return readFileSync(file, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}

function ownRows(): Row[] {
  const byIntent: Record<string, string[]> = JSON.parse(readFileSync(new URL('model-labelled.json', FOLDER), 'utf8'));
  return Object.entries(byIntent).flatMap(([intent, texts]) => texts.map((text) => ({ text, intents: [intent] })));
}

// Seeded, so that the same data gives the same weights.
let seed = 1;
const random = (): number => (seed = (seed * 48271) % 2147483647) / 2147483647;

const [source] = process.argv.slice(2);
if (!source) throw new Error('Name the training file.');
const rows = [...readRows(source), ...Array.from({ length: OWN_REPEATS }, ownRows).flat()];
const intents = [...new Set(rows.flatMap((row) => row.intents))].sort();
const sentences = rows.map((row) => ({ ...row, words: wordsOf(row.text) }));
const counts = new Map<string, number>();
for (const word of sentences.flatMap(({ words }) => words)) counts.set(word, (counts.get(word) ?? 0) + 1);
const isCommon = (word: string): boolean => (counts.get(word) ?? 0) >= COMMON_COUNT;
const examples = sentences.map((row) => ({
  features: featuresOf(row.words, isCommon),
  // The first label is the likeliest, so it is favoured among the right ones.
  shares: intents.map((intent) => (row.intents[0] === intent ? 1 : row.intents.includes(intent) ? 0.3 : 0)),
}));

const table = new Map<string, { weights: Float64Array; squares: Float64Array }>();
for (const feature of examples.flatMap(({ features }) => features)) {
  if (!table.has(feature)) {
    table.set(feature, {
      weights: new Float64Array(intents.length),
      squares: new Float64Array(intents.length).fill(0.1),
    });
  }
}

/** One AdaGrad step of softmax regression, with some features hidden so that no single word decides. */
function learn({ features, shares }: (typeof examples)[number]): void {
  const shown = features.flatMap((feature) => {
    const entry = table.get(feature);
    return entry && random() >= DROPOUT ? { entry, strength: strengthOf(feature) / (1 - DROPOUT) } : [];
  });
  const chances = softmax(
    intents.map((_, at) => shown.reduce((sum, { entry, strength }) => sum + (entry.weights[at] ?? 0) * strength, 0)),
  );
  const right = chances.reduce((sum, chance, at) => sum + chance * (shares[at] ?? 0), 1e-12);
  chances.forEach((chance, at) => {
    const error = chance - (chance * (shares[at] ?? 0)) / right;
    if (Math.abs(error) < 1e-3) return;
    for (const { entry, strength } of shown) {
      const squares = (entry.squares[at] = (entry.squares[at] ?? 0) + error * error);
      entry.weights[at] = (entry.weights[at] ?? 0) - (RATE * error * strength) / Math.sqrt(squares);
    }
  });
}

for (let epoch = 0; epoch < EPOCHS; epoch++) {
  const shuffled = examples.map((example) => ({ example, key: random() })).sort((a, b) => a.key - b.key);
  for (const { example } of shuffled) learn(example);
}

const entries = [...table].flatMap(([feature, { weights }]) => {
  const pairs = [...weights].flatMap((weight, at) =>
    Math.abs(weight) < SMALLEST_WEIGHT ? [] : [at, Math.round(weight * 100)],
  );
  return pairs.length || isCommon(feature) ? [feature, ...pairs].join() : [];
});
const packed = JSON.stringify({ intents, table: entries.join(';') });
writeFileSync(new URL('weights.json', FOLDER), packed);
console.log(`${rows.length} sentences, ${entries.length} features, ${Math.round(packed.length / 1000)} kB`);
