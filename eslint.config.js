const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Each folder, and the others that it may import. */
const LAYERS = {
  app: ['components', 'context', 'ui'],
  components: ['context', 'ui', 'planner', 'device'],
  ui: ['device'],
  context: ['runtime', 'storage', 'planner', 'device', 'ui'],
  runtime: ['sync', 'storage', 'planner', 'device'],
  sync: ['storage', 'planner', 'device'],
  storage: ['planner', 'device'],
  device: [],
  planner: [],
};
const FOLDERS = [...Object.keys(LAYERS), 'test', 'e2e', 'bench', 'scripts'];
const TESTS = ['**/*.test.*', 'test/**', 'e2e/**', 'bench/**'];

const zones = Object.entries(LAYERS).map(([folder, allowed]) => ({
  target: folder,
  from: FOLDERS.filter((other) => other !== folder && !allowed.includes(other)),
  message: `${folder}/ may import ${allowed.join(', ') || 'nothing of ours'}.`,
}));

module.exports = defineConfig([
  { ignores: ['dist', '.cache', '.expo', 'ios', 'android'] },
  expo,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            // The rule has no order of its own between `../` and `./`.
            { pattern: './**', group: 'sibling', position: 'after' },
          ],
          distinctGroup: false,
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // dayjs and fuzzysort are meant to be used this way.
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      // tsc checks the same, and this rule would be a quarter of ESLint's time.
      'import/namespace': 'off',
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'Segmenter', message: 'Hermes does not have it.' },
        { object: 'Date', property: 'now', message: 'Only device/clock.ts reads the time.' },
      ],
    },
  },
  { files: ['device/clock.ts'], rules: { 'no-restricted-properties': 'off' } },
  {
    files: ['planner/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*'] }] },
  },
  {
    files: ['runtime/**', 'sync/**', 'storage/**'],
    rules: { 'no-restricted-imports': ['error', { paths: ['react', 'react-native', 'zustand'] }] },
  },
  {
    files: ['*.js', '**/*.mjs', 'e2e/**/*.js', 'plugins/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['public/sw-*.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: TESTS,
    rules: {
      // Jest's mock factories cannot use imports.
      '@typescript-eslint/no-require-imports': 'off',
      // Playwright insists on `({}, testInfo)` in a test without fixtures.
      'no-empty-pattern': 'off',
    },
  },
]);
