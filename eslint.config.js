import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { hermesRules } from './scripts/hermesRules.js';

const tests = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const mayNotImport = (workspace) => ({
  'no-restricted-imports': [
    'error',
    { patterns: [{ group: [`**/${workspace}/**`], message: 'Share code through protocol.' }] },
  ],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'mobile/android', 'mobile/ios', 'test-results']),
  { files: ['mobile/**'], extends: [expo], rules: mayNotImport('server') },
  { ignores: ['mobile/**'], extends: [typescript.configs.strict] },
  {
    files: ['{mobile,protocol}/**/*.{ts,tsx}'],
    ignores: [...tests, '**/*.web.{ts,tsx}', 'mobile/{plugins,testing}/**'],
    rules: hermesRules,
  },
  { files: ['server/**'], rules: mayNotImport('mobile') },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
);
