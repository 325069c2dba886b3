const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TESTS = ['test/**', 'bench/**', '**/__tests__/**'];
const PHONE_CODE = ['apps/mobile/**/*.{ts,tsx}', 'packages/**/*.{ts,tsx}'];

const firebase = {
  group: ['firebase', 'firebase/*'],
  message: 'Reach Firebase through @cratefold/api.',
};
const react = {
  group: ['react', 'react-*', 'expo', 'expo-*'],
  message: 'This package has no React.',
};
const featureInsides = {
  group: ['@/features/*/*'],
  message: 'Use a feature through its index.ts.',
};
const siblingFeature = {
  regex: '^\\.\\./\\.\\./',
  message: 'Use the @/ alias outside the feature.',
};
const wholeLibraries = {
  regex: '^(lodash|date-fns)$',
  message: 'Import the one function, to keep the bundle small.',
};
const workspaces = (...names) => ({
  group: names.map((name) => `@cratefold/${name}`),
  message: 'Imports point one way: see docs/architecture.md.',
});

function forbidImports(files, ...patterns) {
  return {
    files,
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [wholeLibraries, ...patterns] }] },
  };
}

// Tests run on Node, which has all of these, so nothing else would notice.
const MISSING_FROM_HERMES = [
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'DisplayNames', 'ListFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { property: 'toSorted' },
  { property: 'formatToParts' },
].map((use) => ({ ...use, message: 'Hermes does not have this on every phone.' }));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@cratefold/**', group: 'external' },
            { pattern: '{@,@test}/**', group: 'internal' },
          ],
          'newlines-between': 'always',
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './packages', from: './apps' },
            { target: ['./packages', './apps'], from: ['./dev', './test', './bench'] },
            { target: './apps/mobile', from: './apps/functions' },
            { target: './apps/functions', from: './apps/mobile' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/__tests__/**'], rules: { 'import/no-restricted-paths': 'off' } },
  {
    files: PHONE_CODE,
    ignores: TESTS,
    rules: { 'no-console': 'error', 'no-restricted-properties': ['error', ...MISSING_FROM_HERMES] },
  },

  forbidImports(
    ['packages/contracts/**', 'packages/theme/**'].map((folder) => `${folder}/*.ts`),
    firebase,
    react,
    workspaces('*'),
  ),
  forbidImports(['packages/api/**/*.ts'], react, workspaces('ui', 'theme')),
  forbidImports(['packages/ui/**/*.{ts,tsx}'], firebase, workspaces('api', 'contracts')),
  forbidImports(['apps/functions/**/*.ts'], firebase, react, workspaces('api', 'ui', 'theme')),
  forbidImports(['apps/mobile/src/!(services)/**/*.{ts,tsx}'], firebase, featureInsides),
  forbidImports(
    ['apps/mobile/src/features/**/*.{ts,tsx}'],
    firebase,
    featureInsides,
    siblingFeature,
  ),
]);
