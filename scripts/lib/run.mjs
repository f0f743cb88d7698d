import { spawnSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

// These scripts are plain JavaScript because they run before anything is installed.

process.chdir(fileURLToPath(new URL('../..', import.meta.url)));

/** Runs a command line of our own, and ends this process if it fails. */
export function run(command, env = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
