// A folder imports only from the rows below its own.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['sync'],
  ['store'],
  ['lib'],
  ['themes', 'i18n'],
  ['stats'],
  ['native', 'models'],
];
const inSrc = folder => `./src/${folder}`;
const layerZones = LAYERS.slice(1).map((row, index) => ({
  target: row.map(inSrc),
  from: [...LAYERS.slice(0, index + 1).flat(), 'App.tsx'].map(inSrc),
  message: 'A folder imports only from the layers below it.',
}));

const OFFLINE = 'The app makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const TESTS = ['**/*.test.*', 'testing/**'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'ios/', 'vendor/'],
  settings: {'import/ignore': ['node_modules']},
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'import/no-duplicates': 'error',
    'no-void': 'off',
  },
  overrides: [
    {files: ['*.mts'], parser: '@typescript-eslint/parser'},
    {files: ['e2e/**'], env: {browser: true}, globals: {preview: 'readonly'}},
    {files: TESTS, env: {jest: true, node: true}},
    {
      files: ['src/**', 'index.js'],
      excludedFiles: TESTS,
      rules: {
        'no-console': 'error',
        '@typescript-eslint/no-explicit-any': 'error',
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              ...layerZones,
              {
                target: ['./src', './index.js'],
                from: [
                  './preview',
                  './bench',
                  './e2e',
                  './scripts',
                  './testing',
                ],
                message: 'Development code stays out of the iOS bundle.',
              },
            ],
          },
        ],
        'no-restricted-globals': [
          'error',
          ...NETWORK_GLOBALS.map(name => ({name, message: OFFLINE})),
        ],
        'no-restricted-properties': [
          'error',
          ...[...NETWORK_GLOBALS, 'sendBeacon', 'polyfill'].map(property => ({
            property,
            message: OFFLINE,
          })),
          {property: 'toSorted', message: 'Hermes lacks it.'},
        ],
        'no-restricted-imports': [
          'error',
          {
            paths: [
              {
                name: 'react-native-blob-util',
                importNames: ['fetch', 'config', 'polyfill'],
                message: OFFLINE,
              },
              {
                name: 'lucide-react-native',
                message:
                  'Import from lucide-react-native/icons/<name>: the index adds 2 MB.',
              },
            ],
          },
        ],
      },
    },
  ],
};
