import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import tseslint from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'bench/**'];

/** Imports run one way: app → contract, and backend → readings → jyotish → contract. */
function mayImport(folder, allowed, { pure = false } = {}) {
  const patterns = [
    {
      group: ['@astro/*', ...allowed.map((name) => `!@astro/${name}`)],
      message: `${folder} may not depend on it.`,
    },
    {
      regex: '^(\\.\\./)+(packages|backend|contract|jyotish|readings)/src',
      message: 'Import a package by its name.',
    },
    ...(pure ? [{ group: ['node:*'], message: 'This package does no I/O.' }] : []),
  ];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'app/expo-env.d.ts']),
  {
    files: ['app/**/*.{js,ts,tsx}'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'app' } } },
  },
  tseslint.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{packages/*,backend}/src/**/*.ts'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
    },
  },
  // Metro, Babel and Jest read CommonJS.
  { files: ['app/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  mayImport('app', ['contract']),
  mayImport('backend/src', ['contract', 'jyotish', 'readings']),
  mayImport('packages/readings/src', ['contract', 'jyotish'], { pure: true }),
  mayImport('packages/jyotish/src', ['contract'], { pure: true }),
  mayImport('packages/contract/src', [], { pure: true }),
);
