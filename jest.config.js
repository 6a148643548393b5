const { availableParallelism } = require('node:os');

/** A worker needs up to 1 GB, and a container can report more cores than it may use. */
const MAX_WORKER_COUNT = 4;

const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@(dev|domain|server|test|translations)/(.*)$': '<rootDir>/$1/$2',
};

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@bam.tech',
  '@dr.pogodin',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@rnmapbox',
  '@shopify/flash-list',
  'geodesy',
  'immer',
  'lucide-react-native',
  'moti',
  'react-redux',
  'uuid',
];

/** Tests that render components or call a phone adapter. */
const REACT_NATIVE_TESTS = ['\\.test\\.tsx$', '/src/platform/phone/.*\\.test\\.ts$'];

const createSwcTransform = (parser) => [
  '@swc/jest',
  { inputSourceMap: false, jsc: { parser, transform: { react: { runtime: 'automatic' } } } },
];

module.exports = {
  // The default leaves one core to the main process, which is idle.
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  projects: [
    {
      displayName: 'node',
      moduleNameMapper,
      testEnvironment: '<rootDir>/test/support/jest/environment.js',
      testMatch: ['<rootDir>/{bench,dev,domain,server,src,test,translations}/**/*.test.ts'],
      testPathIgnorePatterns: REACT_NATIVE_TESTS,
      transform: { '\\.(js|ts)$': '@swc/jest' },
      transformIgnorePatterns: ['node_modules/(?!geodesy/)'],
    },
    {
      displayName: 'react-native',
      moduleNameMapper,
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/test/support/jest/resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/support/native/setup.ts',
      ],
      testEnvironment: '<rootDir>/test/support/jest/environment.js',
      testEnvironmentOptions: { customExportConditions: ['react-native', 'require'] },
      testRegex: REACT_NATIVE_TESTS,
      // The app's .ts files go through the preset's Babel, as in the phone's bundle. Babel would
      // take about a minute for the components and the libraries.
      transform: {
        // It declares a variable named `module`, which only Babel turns into valid CommonJS.
        'node_modules/react-native-get-random-values/': 'babel-jest',
        'node_modules/.*\\.m?js$': createSwcTransform({
          components: true,
          enums: true,
          jsx: true,
          syntax: 'flow',
        }),
        '(node_modules/.*\\.ts|\\.tsx)$': createSwcTransform({ syntax: 'typescript' }),
      },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
  testSequencer: '<rootDir>/test/support/jest/sequencer.js',
  testTimeout: 30_000,
};
