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

module.exports = {
  projects: [
    // Everything that runs without React Native, including the app's runtime and store.
    {
      displayName: 'node',
      setupFilesAfterEnv: ['<rootDir>/test/support/retryInCi.ts'],
      moduleNameMapper,
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{bench,dev,domain,server,test,translations}/**/*.test.ts',
        '<rootDir>/src/{data,runtime,sockets,store}/**/*.test.ts',
      ],
      transform: {
        '\\.(js|tsx?)$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: ['node_modules/(?!geodesy/)'],
    },
    {
      displayName: 'react-native',
      setupFilesAfterEnv: ['<rootDir>/test/support/retryInCi.ts'],
      preset: '@react-native/jest-preset',
      resolver: '<rootDir>/jest.resolver.js',
      setupFiles: [
        'react-native-gesture-handler/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        '<rootDir>/test/support/native/setup.ts',
      ],
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}', '<rootDir>/test/**/*.test.tsx'],
      testPathIgnorePatterns: ['<rootDir>/src/(data|runtime|sockets|store)/'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
  testTimeout: 30_000,
};
