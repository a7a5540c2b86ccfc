const expo = require('eslint-config-expo/flat');

// Imports point down this list only.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'jobs',
  'reducers',
  'services',
  'maps',
  'values',
  'modbus',
  'constants',
  'types',
];
const TESTS = ['**/*.test.{ts,tsx}', 'tools/testing/**', 'e2e/**'];
const JEST_GLOBALS = ['jest', 'test', 'expect', 'describe', 'beforeEach', 'afterEach'];

const zones = LAYERS.map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./tools', ...LAYERS.slice(0, index).map((above) => `./src/${above}`)],
}));
// Components reach the jobs through hooks alone.
zones.push({ target: ['./src/screens', './src/components'], from: ['./src/jobs', './src/hooks/useJobs.ts'] });

module.exports = [
  { ignores: ['.build', '.expo', 'android', 'ios', 'dist'] },
  ...expo,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Reading `.default` of these CommonJS libraries is how their types ask to be used.
  { rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' } },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      // The app's only traffic is Modbus.
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
    },
  },
  {
    files: ['src/components/**', 'src/screens/**'],
    ignores: ['src/components/ui/List.tsx', ...TESTS],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@shopify/flash-list', importNames: ['FlashList'], message: 'Use ui/List.' },
      ],
    },
  },
  {
    files: ['src/modbus/**', 'src/values/**', 'src/maps/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo/*', 'node:*'] }],
    },
  },
  {
    files: TESTS,
    languageOptions: { globals: Object.fromEntries(JEST_GLOBALS.map((name) => [name, 'readonly'])) },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
];
