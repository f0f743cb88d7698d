import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { filesUnder, unlessUnchanged } from './lib/fingerprint.mjs';
import { run } from './lib/run.mjs';

const SHARED = ['core', 'package-lock.json', 'scripts/build.mjs'];
const APP = ['app', 'assets', 'components', 'hooks', 'public', 'src', 'index.ts', 'app.config.ts', '.env'];

await unlessUnchanged('dist/server/.built', ['server', ...SHARED], '', async () => {
  rmSync('dist/server', { recursive: true, force: true });
  await build({
    entryPoints: ['server/main.ts'],
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    format: 'esm',
    packages: 'external',
  });
});

const publicSettings = JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')));

await unlessUnchanged('dist/web/.built', [...APP, ...SHARED], publicSettings, () => {
  console.error('Building the web app.');
  run('npx expo export --platform web --output-dir dist/web 1>&2', { WEB_BASE_URL: '/app' });
  for (const file of filesUnder('dist/web').filter((name) => /\.(js|wasm|ttf)$/.test(name))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
});
