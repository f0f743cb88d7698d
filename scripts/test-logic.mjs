import { filesUnder } from './lib/fingerprint.mjs';
import { run } from './lib/run.mjs';

// Node 20's runner takes no globs.
const tests = ['core', 'server', 'src'].flatMap(filesUnder).filter((file) => /(?<!\.phone)\.test\.ts$/.test(file));
run(`node --import tsx --test --test-reporter=spec ${tests.join(' ')}`);
