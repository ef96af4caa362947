const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

const forbid = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});
const above = (...floors) => floors.flatMap((floor) => [`@/${floor}/*`, `../**/${floor}/*`]);
const DOWN = 'Imports only go down: app, components, lib, constants.';

module.exports = defineConfig([
  expo,
  { ignores: ['dist', 'dist-native', '**/.bench', '**/.expo', 'android', 'ios', 'test-results'] },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed'].map((property) => ({
          property,
          message: 'Hermes lacks it. Copy the array first.',
        })),
      ],
    },
  },
  forbid(['components/**'], above('app'), DOWN),
  forbid(['lib/**'], above('app', 'components'), DOWN),
  forbid(['constants/**'], above('app', 'components', 'lib'), DOWN),
  forbid(
    ['lib/rules/**'],
    [
      ...above('app', 'components', 'lib/db', 'lib/hooks', 'lib/services', 'lib/stores'),
      'react',
      'react-native*',
      'expo*',
    ],
    'Rules are pure: no React and no I/O. Time is an argument.',
  ),
]);
