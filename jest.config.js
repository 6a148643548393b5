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
  'immer',
  'lucide-react-native',
  'moti',
  'react-redux',
  'uuid',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    preset: '@react-native/jest-preset',
    resolver: 'react-native-reanimated/jest/resolver.js',
    setupFiles: [
      'react-native-gesture-handler/jestSetup.js',
      '@shopify/flash-list/jestSetup.js',
      '<rootDir>/test/support/native/setup.ts',
    ],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [
    // Everything that runs without React Native, including the app's runtime and store.
    {
      displayName: 'node',
      moduleNameMapper,
      testEnvironment: 'node',
      testMatch: [
        '<rootDir>/{bench,dev,domain,server,test,translations}/**/*.test.ts',
        '<rootDir>/src/{data,runtime,sockets,store}/**/*.test.ts',
      ],
      transform: {
        '\\.tsx?$': [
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
    },
    {
      ...createPhoneProject('ios'),
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}', '<rootDir>/test/**/*.test.tsx'],
      testPathIgnorePatterns: ['<rootDir>/src/(data|runtime|sockets|store)/'],
    },
    // Only the tests of the whole app run a second time, with Android's modules.
    { ...createPhoneProject('android'), testMatch: ['<rootDir>/test/phone/*.test.tsx'] },
  ],
  testTimeout: 30_000,
};
