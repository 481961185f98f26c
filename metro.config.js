const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/[\\/](\.data|test-results)[\\/]/] },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  // tsconfig.json already lists nativewind/types.
  disableTypeScriptGeneration: true,
});
