import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';

const REACT = ['mobile/**/*.js', 'console/src/**/*.{js,jsx}', 'dev/browser/**/*.js'];

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'e2e/.output/', '**/*.generated.js', 'mobile/{android,ios}/'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], ignores: [...REACT, 'common/src/**'], languageOptions: { globals: globals.nodeBuiltin } },
  { files: REACT, extends: [expo] },
  { files: ['e2e/**', 'bench/app.js'], languageOptions: { globals: globals.browser } },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: 'error',
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{common,server,mobile,console}/**/*.{js,jsx}'],
    ignores: ['*/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['@hopward/dev', '**/dev/**'] }] },
  },
]);
