const UNTRANSPILED = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs',
  '@notifee',
  '@kingstinct',
  'immer',
  'lucide-react-native',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      roots: ['<rootDir>/src', '<rootDir>/testing'],
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
      transform: {'\\.mjs$': 'babel-jest'},
      transformIgnorePatterns: [
        `node_modules/(?!(${UNTRANSPILED.join('|')})/)`,
      ],
    },
    {
      displayName: 'tools',
      testEnvironment: 'node',
      roots: ['<rootDir>/preview', '<rootDir>/scripts'],
    },
  ],
};
