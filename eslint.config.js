const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const VIEWS = ['components', 'context', 'hooks'];

/** What each folder may import, besides itself. */
const MAY_IMPORT = {
  app: [...VIEWS, 'constants', 'store', 'services', 'locales', 'domain'],
  ...Object.fromEntries(
    VIEWS.map((folder) => [folder, [...VIEWS, 'constants', 'store', 'services', 'locales', 'domain']]),
  ),
  constants: ['locales', 'domain'],
  store: ['services', 'locales', 'domain'],
  services: ['locales', 'domain'],
  server: ['locales', 'domain'],
  locales: ['domain'],
  domain: [],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, allowed]) => ({
  target: folder,
  from: [...Object.keys(MAY_IMPORT), 'scripts', 'test', 'e2e'].filter(
    (other) => other !== folder && !allowed.includes(other),
  ),
  message: 'Imports run one way: see docs/architecture.md.',
}));

const CLOCK_READS = [
  'MemberExpression[object.name=/^(Date|DateTime|performance)$/][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.name="Date"]',
  'CallExpression[callee.object.name="DateTime"][callee.property.name=/^(local|utc)$/][arguments.length=0]',
];

/** Node and Chromium have these, so no test would notice that a phone does not. */
const NOT_IN_HERMES = [
  ...['toSorted', 'formatToParts', 'toRelative', 'toRelativeCalendar', 'toHuman'].map((property) => ({
    property,
  })),
  ...Object.entries({
    Array: ['fromAsync'],
    Map: ['groupBy'],
    Object: ['groupBy'],
    Promise: ['try'],
    RegExp: ['escape'],
    Intl: [
      'DisplayNames',
      'DurationFormat',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
];

const READ_ALOUD_OR_SHOWN = [
  'accessibilityHint',
  'accessibilityLabel',
  'aria-label',
  'alt',
  'hint',
  'label',
  'message',
  'placeholder',
  'subtitle',
  'title',
];

module.exports = defineConfig(
  globalIgnores(['dist', '.cache', '.expo', 'data', 'data-demo', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'max-lines': ['error', 400],
      'import/no-default-export': 'error',
      // These parse every imported package, to find what the compiler finds anyway.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parser: typescript.parser, parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/await-thenable': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: Object.keys(MAY_IMPORT).flatMap((folder) => (folder === 'server' ? [] : `${folder}/**`)),
    ignores: [...TESTS, '**/*.web.*'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((use) => ({ ...use, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-globals': [
        'error',
        'crypto',
        'document',
        'Iterator',
        'localStorage',
        'navigator',
        'window',
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|(zod|luxon)$)', message: 'The domain has no platform.' }] },
      ],
      'no-restricted-syntax': [
        'error',
        ...CLOCK_READS.map((selector) => ({ selector, message: 'The domain is handed the time.' })),
      ],
    },
  },
  {
    files: ['**/*.tsx'],
    ignores: TESTS,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/^(${READ_ALOUD_OR_SHOWN.join('|')})$/] > Literal[value=/[a-z]/i]`,
          message: 'Words that a user reads belong in locales/.',
        },
      ],
    },
  },
  { files: ['**/*.test.tsx', 'test/jest-*'], languageOptions: { globals: { jest: 'readonly' } } },
  // Playwright names a fixture's callback `use`, and needs its first parameter destructured.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  {
    files: ['**/*.config.*', '**/*.d.ts'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { 'import/no-default-export': 'off' },
  },
);
