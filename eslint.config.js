import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}'];

const ban = (regex, message, options) => ({ regex, message, ...options });
const NO_DEV = ban('^(@remanso/dev|(\\.\\./)+(dev|test)/)', 'The product never imports dev/ or test/.');
const APP_BANS = [
  NO_DEV,
  ban('^@remanso/backend|/backend/', 'The app and the server share only core/.'),
  ban('^(zod|axios|@remanso/core/contracts)', 'Too large for the first download: load it with import().', {
    allowTypeImports: true,
  }),
  ban(
    '^(date-fns|@expo/vector-icons)$',
    'Import one function or icon family: the bundler keeps the whole index.',
  ),
];
const NO_PLATFORM = ban('(^|/)platform(/|$)', 'Adapters are handed to startApp(). Use services().');
const NO_FEATURES = ban(
  '(^|/)features/',
  'Imports run one way: routes, features, then components and lib, then core.',
);

const importsOf = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const NOT_ON_PHONES = 'Hermes does not have this.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', '**/expo-env.d.ts']),
  js.configs.recommended,
  ts.configs.recommended,
  {
    rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['{frontend,dev/app}/**/*.{ts,tsx}'], ...reactHooks.configs.flat.recommended },

  importsOf(
    ['core/**'],
    NO_DEV,
    ban('^@/|(^@remanso|\\.\\.)/(backend|frontend)|^(node:|react|expo)', 'core/ is pure TypeScript.'),
  ),
  importsOf(['backend/**'], NO_DEV, ban('^@/|/frontend', 'The app and the server share only core/.')),
  importsOf(['frontend/**'], ...APP_BANS),
  importsOf(['frontend/{app,src}/**'], ...APP_BANS, NO_PLATFORM),
  importsOf(
    ['frontend/src/{components,design-system,i18n,lib,store}/**'],
    ...APP_BANS,
    NO_PLATFORM,
    NO_FEATURES,
  ),

  {
    // What passes in Chromium but fails on a phone, or the other way round.
    files: ['{core,frontend}/**/*.{ts,tsx}'],
    ignores: [...TESTS, 'frontend/platform/browser/**', '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'localStorage',
        'crypto',
        'Buffer',
      ],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: NOT_ON_PHONES,
        })),
        { property: 'toSorted', message: NOT_ON_PHONES },
        { object: 'Object', property: 'groupBy', message: NOT_ON_PHONES },
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser. Use a Sheet.' },
      ],
    },
  },
);
