// These packages publish ES modules, JSX or Flow.
const UNCOMPILED_PACKAGES = [
  '@react-native[^/]*',
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@d11',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'culori',
  'immer',
  'nativewind',
  'react-redux',
  'reanimated-color-picker',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  transform: {
    '\\.css$': '@react-native/jest-preset/jest/assetFileTransformer',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
  cacheDirectory: '<rootDir>/.cache/jest',
  // The first test of a cold run compiles the modules that React Native loads lazily, which can take minutes.
  testTimeout: 480_000,
};
