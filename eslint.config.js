import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];
const REACT_RULES = expo.flatMap(({ rules = {} }) => Object.keys(rules)).filter((rule) => rule.startsWith('react'));

export default defineConfig(
  globalIgnores(['dist', '.data', '.expo', 'ios', 'android', 'public/maplibre', 'test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.recommended.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      // TypeScript and dependency-cruiser check imports, and faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/explicit-function-return-type': 'off' } },
  { files: ['**/*.{mjs,cjs}'], languageOptions: { globals: globals.node } },
  // Only the app's variables are inlined by Metro.
  { files: ['server/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  // These folders hold no React, whose rules are the slowest.
  {
    files: ['{bench,e2e,lib,scripts,server}/**'],
    rules: Object.fromEntries(REACT_RULES.map((rule) => [rule, 'off'])),
  },
);
