const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const MISSING_IN_HERMES = 'Hermes does not implement it.';

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    'output',
    'android',
    'ios',
    'server/var',
    '**/.expo',
    '**/.venv',
    '**/vendor',
    '**/*.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [{ pattern: '@{,tests}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
        },
      ],
      'no-empty': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['frontend/**', 'index.js'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./frontend', './index.js'], from: ['./dev', './tests', './e2e'] },
            {
              target: ['./frontend/!(services)/**', './frontend/services/*.js', './frontend/services/!(device)/**'],
              from: './frontend/services/device',
              message: 'Only entry points import device services. Use useDevice().',
            },
          ],
        },
      ],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Pass a stand-in from an entry point in dev/.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: MISSING_IN_HERMES },
        { object: 'Object', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Map', property: 'groupBy', message: MISSING_IN_HERMES },
        { object: 'Intl', property: 'PluralRules', message: MISSING_IN_HERMES },
      ],
    },
  },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', 'dev/createMetroConfig.js', 'dev/scripts/**', 'scripts/**', 'benchmark/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
