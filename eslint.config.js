const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const APP_FILES = ['App.js', 'index.js', 'src/**', 'device/**', 'dev/**', 'modules/**'];

// A layer may import only from the layers listed after it.
const LAYERS = [
  ['./src/app'],
  ['./src/pages'],
  ['./src/modals'],
  ['./src/components'],
  ['./src/hooks'],
  ['./src/progress', './src/reports', './src/widgets'],
  ['./src/rules'],
  ['./src/course', './src/services', './src/strings', './src/theme'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));

const HERMES_MESSAGE = 'Hermes does not implement this API.';

module.exports = defineConfig([
  { ignores: ['dist/', 'android/', 'ios/', '.cache/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'react-hooks/exhaustive-deps': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.js'], from: ['./device', './dev', './test', './scripts'] },
            { target: ['./device', './index.js'], from: ['./dev', './test', './scripts'] },
            { target: './dev', from: './test' },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: APP_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'RelativeTimeFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'Segmenter', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^[^.]', message: 'Rules are pure and import no package.' }] },
      ],
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
