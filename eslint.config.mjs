import js from '@eslint/js';
import perfectionist from 'eslint-plugin-perfectionist';
import reactHooks from 'eslint-plugin-react-hooks';
import unicorn from 'eslint-plugin-unicorn';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/__tests__/**'];
const PHONE_FILES = ['index.js', '{domain,src,translations}/**/*.{ts,tsx}'];

// Node and Chromium have these, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes, the JavaScript engine on phones, does not implement it.';
const HERMES_MISSING_GLOBALS = ['crypto', 'structuredClone'];
const HERMES_MISSING_PROPERTIES = [
  ...HERMES_MISSING_GLOBALS.map((property) => ({ object: 'globalThis', property })),
  { property: 'toSorted' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const DOM_MESSAGE = 'Phones have no DOM. Use it in an adapter in src/platform/browser.';
const DOM_GLOBALS = [
  'addEventListener',
  'alert',
  'confirm',
  'document',
  'DOMParser',
  'event',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'matchMedia',
  'name',
  'navigator',
  'Notification',
  'open',
  'origin',
  'removeEventListener',
  'screen',
  'self',
  'sessionStorage',
  'status',
  'window',
];

export default defineConfig(
  globalIgnores(['.cache', '.demo', 'android', 'coverage', 'data', 'dist', 'ios', 'test-results']),
  {
    name: 'all code',
    extends: [js.configs.recommended, typescript.configs.strict],
    plugins: { perfectionist, 'react-hooks': reactHooks, unicorn },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      curly: 'error',
      eqeqeq: 'error',
      'no-warning-comments': 'error',
      'object-shorthand': 'error',
      'perfectionist/sort-interfaces': 'error',
      'perfectionist/sort-jsx-props': 'error',
      'perfectionist/sort-object-types': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'unicorn/error-message': 'error',
      'unicorn/no-abusive-eslint-disable': 'error',
      'unicorn/no-useless-promise-resolve-reject': 'error',
      'unicorn/prefer-array-find': 'error',
      'unicorn/prefer-array-flat-map': 'error',
      'unicorn/prefer-array-some': 'error',
      'unicorn/prefer-node-protocol': 'error',
      'unicorn/prefer-optional-catch-binding': 'error',
      'unicorn/prefer-string-slice': 'error',
    },
  },
  {
    name: 'typed source',
    files: ['{dev,domain,server,src,translations,web}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      // A SQL query's row type can only be stated by its caller.
      '@typescript-eslint/no-unnecessary-type-parameters': 'off',
      // Rejects interfaces that extend a class, such as Express's Request.
      '@typescript-eslint/no-unsafe-class-instance-assignment': 'off',
      // Rejects zod's documented `return z.NEVER`.
      '@typescript-eslint/no-unsafe-never': 'off',
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowNullish: false, allowNumber: true },
      ],
    },
  },
  {
    name: 'code that runs on phones',
    files: PHONE_FILES,
    ignores: [...TEST_FILES, 'src/platform/browser/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ message: HERMES_MESSAGE, name })),
        ...DOM_GLOBALS.map((name) => ({ message: DOM_MESSAGE, name })),
      ],
      'no-restricted-imports': [
        'error',
        {
          allowTypeImports: true,
          message: 'The index bundles every icon. Import lucide-react-native/icons/<name>.',
          name: 'lucide-react-native',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        ...['toRelative', 'toRelativeCalendar'].map((property) => ({
          message: 'Without Intl.RelativeTimeFormat, Luxon returns English in every locale.',
          property,
        })),
        {
          message: "React Native's URL class accepts invalid input, so z.url() does too.",
          object: 'z',
          property: 'url',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          message: "textTransform ignores the app's locale (i/İ). Use toLocaleUpperCase(locale).",
          selector: 'Property[key.name="textTransform"]',
        },
      ],
    },
  },
  {
    name: 'CommonJS configuration',
    files: ['*.config.js', 'test/support/jest/*.js', '**/*.cjs'],
    languageOptions: { globals: { __dirname: 'readonly' }, sourceType: 'commonjs' },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
