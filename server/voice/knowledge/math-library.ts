import { createRequire } from 'node:module';
import type * as MathJs from 'mathjs';

/** The single-file build: the main entry reads a thousand modules, which takes seconds. */
export function loadMath(): Pick<typeof MathJs, 'evaluate' | 'unit'> {
  return createRequire(import.meta.url)('mathjs/lib/browser/math.js');
}
