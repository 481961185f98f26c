// These publish Flow, or other code that only React Native's Babel preset compiles.
const BABEL_PACKAGES = [
  '@react-native',
  'react-native',
  'react-native-blob-util',
  'react-native-config',
  'react-native-get-random-values',
  'react-native-linear-gradient',
  'react-native-sortables',
  'react-native-zoom-toolkit',
].join('|');

// These publish ES modules, JSX or TypeScript. SWC compiles them many times as fast as Babel.
const SWC_PACKAGES = [
  '[^/]*react-native[^/]*',
  '@react-navigation',
  '@d11',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@sayem314',
  '@shopify',
  'culori',
  'immer',
  'nativewind',
  'react-redux',
  'reanimated-color-picker',
  'standard-navigation',
  'stemmer',
  'uuid',
].join('|');

const SWC_PATH_PATTERN = `node_modules/(?!(${BABEL_PACKAGES})/)(${SWC_PACKAGES})/.*`;

function createSwcTransformer(parser) {
  return [
    '@swc/jest',
    { jsc: { parser, transform: { react: { runtime: 'automatic' } } } },
  ];
}

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/screens'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.ts'],
  // Every other file, the app's source included, goes through the preset's Babel transformer.
  transform: {
    '\\.css$': '@react-native/jest-preset/jest/assetFileTransformer',
    [`${SWC_PATH_PATTERN}\\.js$`]: createSwcTransformer({
      syntax: 'ecmascript',
      jsx: true,
    }),
    [`${SWC_PATH_PATTERN}\\.tsx?$`]: createSwcTransformer({
      syntax: 'typescript',
    }),
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${BABEL_PACKAGES}|${SWC_PACKAGES})/)`,
  ],
  cacheDirectory: '<rootDir>/.cache/jest',
  // The first test of a cold run compiles the modules that React Native loads lazily, which can take minutes.
  testTimeout: 480_000,
};
