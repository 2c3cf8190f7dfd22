// A zone far from the stores' zones exposes code that converts through the phone's zone.
process.env.TZ = 'Pacific/Auckland';

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@gorhom',
  '@shopify/flash-list',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  modulePathIgnorePatterns: ['<rootDir>/(dev/preview/|server/)?dist'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The React Native builds of these need a phone's networking; the tests talk to a local server.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    '^ws$': '<rootDir>/node_modules/ws/index.js',
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setupLibraries.ts'],
  clearMocks: true,
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedConfig, preset: 'jest-expo/ios', testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'] },
    // Only the native adapters differ by platform. The clock tests also cover the shared screens.
    {
      ...sharedConfig,
      preset: 'jest-expo/android',
      testMatch: [
        '<rootDir>/tests/services/device/**/*.test.{ts,tsx}',
        '<rootDir>/tests/app/scan.test.tsx',
      ],
    },
  ],
};
