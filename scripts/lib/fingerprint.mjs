import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const IS_TEST = /\.test\.|[\\/]testing[\\/]/;

export function filesUnder(path) {
  if (!existsSync(path)) return [];
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => filesUnder(join(path, name)))
    : [path];
}

/** Does the work unless `stampFile` shows that it was done for the same inputs. */
export async function unlessUnchanged(stampFile, paths, extra, work) {
  const hash = createHash('sha256').update(extra);
  for (const file of paths.flatMap(filesUnder)) if (!IS_TEST.test(file)) hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === fingerprint) return;
  await work();
  writeFileSync(stampFile, fingerprint);
}
