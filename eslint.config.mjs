import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/tests/**', 'e2e/**'];
const NATIVE = ['react', 'react-*', 'expo', 'expo-*', '@react-*', '@shopify/*'];
const ABOVE_SERVICES = ['**/component/**', '**/app/**', '**/context/**', '**/store/**'];
const SERVER = ['**/server/**', '@field-notices/server'];
const MOBILE = ['@/**', '**/mobile/**'];

/** Imports run one way: screens → hooks → services → domain ← server. */
const forbid = (files, group, message, { ignores = [], allowTypeImports = false } = {}) => ({
  files,
  ignores: [...TESTS, ...ignores],
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [{ group, message, allowTypeImports }] },
    ],
  },
});

export default typescript.config(
  { ignores: ['**/dist', '**/.expo', 'data', 'test-results', 'mobile/{android,ios}'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  forbid(
    ['domain/**'],
    [...NATIVE, ...SERVER, ...MOBILE, 'node:*'],
    'The domain is pure: no I/O, no React.',
  ),
  forbid(['server/**'], [...NATIVE, ...MOBILE], 'The server shares only the domain with the app.'),
  forbid(
    ['mobile/services/**'],
    [...NATIVE, ...ABOVE_SERVICES, ...SERVER],
    'Services are handed their hardware, and know nothing of screens.',
    { ignores: ['mobile/services/device/**'], allowTypeImports: true },
  ),
  forbid(
    ['mobile/services/device/**'],
    [...ABOVE_SERVICES, ...SERVER],
    'Device wrappers know nothing of screens.',
  ),
  forbid(
    ['mobile/component/**/*.tsx'],
    ['**/services/**', '**/context/**', ...SERVER],
    'Screens reach services through hooks.',
    {
      allowTypeImports: true,
    },
  ),
);
