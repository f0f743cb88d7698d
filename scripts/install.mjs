import { existsSync } from 'node:fs';
import { unlessUnchanged } from './lib/fingerprint.mjs';
import { run } from './lib/run.mjs';

await unlessUnchanged('node_modules/.installed', ['package-lock.json'], process.versions.modules, () => {
  console.log('Installing dependencies. The first time takes a few minutes.');
  const command = existsSync('node_modules/.package-lock.json') ? 'install --no-save' : 'ci';
  run(`npm ${command} --include=dev --no-audit --no-fund`, { JOBS: 'max', SENTRYCLI_SKIP_DOWNLOAD: '1' });
});
