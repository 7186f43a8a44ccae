import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const REACT_NATIVE_FILES = ['app/**/*.{js,ts,tsx}', 'dev/*.{js,tsx}', 'dev/app/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];

/** Returns a config that stops the source of one workspace from importing the named ones. */
function forbidImports(directory, workspaceNames) {
  const regex = `^(@cuebird/(${workspaceNames.join('|')})|(\\.\\./)+dev)(/|$)`;
  const message = `${directory} must not import ${workspaceNames.join(', ')}.`;
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/{dist,.expo,.cache,.data,ios,android,test-results,playwright-report}/']),
  {
    files: ['**/*.{js,mjs,ts}'],
    ignores: REACT_NATIVE_FILES,
    extends: [js.configs.recommended, typescript.configs.recommended],
  },
  {
    files: REACT_NATIVE_FILES,
    extends: [expoConfig],
    // tsc resolves imports; these rules would parse every dependency a second time.
    rules: Object.fromEntries(
      [
        'no-unresolved',
        'namespace',
        'named',
        'default',
        'export',
        'no-duplicates',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['app/**/*.{ts,tsx}', 'packages/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'app/src/theme/**', 'app/src/components/artwork/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colour literals belong in theme/.',
        },
      ],
    },
  },
  // Playwright reads a fixture's dependencies from its first parameter's pattern.
  {
    files: ['e2e/**/*.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  forbidImports('app', ['dev', 'server', 'scorer', 'content']),
  forbidImports('server', ['dev', 'app']),
  forbidImports('content', ['dev', 'app', 'server']),
  forbidImports('packages/scorer', ['dev', 'app', 'server', 'content']),
  forbidImports('packages/domain', ['dev', 'app', 'server', 'content', 'scorer']),
);
