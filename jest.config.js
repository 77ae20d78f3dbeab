// A zone with an offset and daylight saving time exposes dates that are handled as UTC.
process.env.TZ = 'America/Toronto';

const untranspiledPackages = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@formatjs',
  '@reduxjs',
  '@shopify/flash-list',
  '@expo',
  'expo',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver',
  // On two cores, the default would run every file in one process.
  maxWorkers: '100%',
  testMatch: ['**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(android|build|ios|server)/'],
  // redux-persist and RTK start timers that cannot be cancelled. Real ones would outlive the
  // test file and keep its worker alive, and a component's would fire outside act().
  fakeTimers: {
    enableGlobally: true,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  setupFiles: [
    'jest-expo/src/preset/setup.js',
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test-support/setupJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${untranspiledPackages.join('|')})`,
  ],
  // The first test of a file also transforms React Native's lazily required modules.
  testTimeout: 60_000,
};
