const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Directories of src/, top layer first. A layer imports only from the layers after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'state',
  'i18n',
  'data',
  'services',
  'content',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((entry) => ({ ...entry, message: 'Hermes does not implement this API.' }));

const TEST_FILES = ['**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  { ignores: ['dist/', '**/.expo/'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'test/tsconfig.json' } } },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: ['./dev', './test'] }] },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['src/domain/**', 'src/content/**', 'src/data/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', '@react*'] }],
    },
  },
]);
