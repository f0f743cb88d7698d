import { spokenNumber } from './digits';
import { loadMath } from './math-library';

const N = String.raw`(-?\d+(?:\.\d+)?)`;
const LARGEST_SPOKEN = 1e18;

const REWRITES: [RegExp, string][] = [
  [/^(?:(?:what is|what are|what does|how much is|calculate|compute|work out|solve) )+(?:the |an? )?/, ''],
  [/ ?(?:is what|equals?|make|is|=)$/, ''],
  [/\$|\b(?:dollars|euros)\b/g, ''],
  [new RegExp(`^(?:add|sum of) ${N} (?:and|to) ${N}`), '$1 + $2'],
  [new RegExp(`^(?:subtract|take) ${N} from ${N}`), '$2 - $1'],
  [new RegExp(`^(?:multiply|product of) ${N} (?:by|and) ${N}`), '$1 * $2'],
  [new RegExp(`^divide ${N} by ${N}`), '$1 / $2'],
  [new RegExp(`(?:the )?(?:square root|sqrt) (?:of )?${N}`, 'g'), '(($1) ^ 0.5)'],
  [new RegExp(`(?:the )?cube root of ${N}`, 'g'), '(($1) ^ (1 / 3))'],
  [/ ?(?:percent|per cent|%) (?:of|tip on)\b/g, ' / 100 *'],
  [new RegExp(`^${N} ?(?:percent|%) off (?:of )?${N}`), '$2 * (1 - $1 / 100)'],
  [/\bhalf of\b/g, '0.5 *'],
  [/\bthird of\b/g, '1 / 3 *'],
  [/\bquarter of\b/g, '0.25 *'],
  [/\b(?:plus|added to)\b/g, '+'],
  [/\b(?:minus|take away|negative)\b/g, '-'],
  [/\b(?:times|multiplied by)\b|(?<![a-z])[x×](?![a-z])/g, '*'],
  [/\b(?:divided by|over)\b|÷/g, '/'],
  [/\b(?:raised )?to the power of\b/g, '^'],
  [/\bsquared\b/g, '^ 2'],
  [/\bcubed\b/g, '^ 3'],
];

export function calculate(question: string): string | undefined {
  const sum = REWRITES.reduce((text, [pattern, replacement]) => text.replace(pattern, replacement), question);
  // Only digits and operators reach the evaluator, never a name.
  if (!/^[\d\s.+*/^()-]+$/.test(sum) || !/[\d)]\s*[-+*/^]/.test(sum)) return undefined;
  const { evaluate } = loadMath();
  let result: unknown;
  try {
    result = evaluate(sum);
  } catch {
    return undefined;
  }
  if (typeof result !== 'number' || !(Math.abs(result) < LARGEST_SPOKEN)) return 'That has no answer that I can say.';
  const isExact = Math.abs(result * 100 - Math.round(result * 100)) < 1e-6;
  return `That's ${isExact ? '' : 'about '}${spokenNumber(result)}.`;
}
