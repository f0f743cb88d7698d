import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

/** Imports run downwards only. */
function forbid(folders, ...patterns) {
  const regex = `^(@/|(\\.\\./)+)(${patterns.join('|')})(/|$)`;
  return {
    files: folders.map((folder) => `${folder}/**`),
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message: 'Imports run downwards only.' }] }] },
  };
}

const DATA = ['src/db', 'server'];

export default defineConfig([
  { ignores: ['dist', 'android', 'ios', '.expo', 'test-results'] },
  expo,
  // TypeScript checks these, and far faster.
  {
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.ts', '**/*.tsx'], ignores: TESTS, rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['scripts/**', '*.cjs'], languageOptions: { globals: { Buffer: 'readonly', __dirname: 'readonly' } } },
  { files: TESTS, rules: { 'react-hooks/rules-of-hooks': 'off', '@typescript-eslint/no-require-imports': 'off' } },
  forbid(['core'], 'app', 'components', 'hooks', 'src', 'server'),
  forbid(['server'], 'components', 'hooks', 'src'),
  forbid(['src'], 'app', 'components', 'hooks', 'server'),
  forbid(['hooks'], 'app', 'components', ...DATA),
  forbid(['components'], 'app', ...DATA),
  forbid(['app'], ...DATA),
]);
