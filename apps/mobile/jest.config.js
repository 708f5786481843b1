const preset = require('@react-native/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/react-native-skia',
  '@gorhom',
  '@invertase',
  '@notifee',
  '@reduxjs/toolkit',
  'react-redux',
  'react-error-boundary',
  'immer',
  'uuid',
  'quick-lru',
  'rbush',
  'quickselect',
  'd3-[^/]*',
];
const SETUP_FILE = '<rootDir>/test/support/setup.ts';
const FLOW_TESTS = '<rootDir>/test/flows/';
const SERVER_TESTS = '<rootDir>/test/server/';

function createProject(platform, overrides) {
  return {
    preset: '@react-native/jest-preset',
    displayName: platform,
    haste: { ...preset.haste, defaultPlatform: platform },
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testEnvironment: '<rootDir>/test/support/environment.js',
    resolver: 'react-native-reanimated/jest/resolver.js',
    // Metro's entry. The worklets in the CommonJS build capture the whole react-native module.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src/index.ts' },
    transform: {
      '^.+\\.(m?js|tsx?)$': 'babel-jest',
      '^.+\\.ttf$': '<rootDir>/test/support/fontTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/react-native-skia/jestSetup.js',
    ],
    setupFilesAfterEnv: [SETUP_FILE],
    ...overrides,
  };
}

function createServerProject(platform, directories) {
  return createProject(platform, {
    testPathIgnorePatterns: platform === 'ios' ? ['\\.android\\.test\\.'] : [],
    testMatch: directories.map(directory => `${directory}**/*.test.ts?(x)`),
    setupFilesAfterEnv: [SETUP_FILE, '<rootDir>/test/support/failOnConsole.ts'],
    globalSetup: '<rootDir>/test/support/startServer.ts',
    globalTeardown: '<rootDir>/test/support/stopServer.ts',
  });
}

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject('ios', { testPathIgnorePatterns: [FLOW_TESTS, SERVER_TESTS] }),
    createServerProject('ios', [FLOW_TESTS, SERVER_TESTS]),
    createServerProject('android', [FLOW_TESTS]),
  ],
};
