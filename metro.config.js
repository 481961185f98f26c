const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

// Each has an ES and a CommonJS build, and Metro would bundle both.
const DUAL_PACKAGE_PATTERN = /^(react-hook-form|@hookform\/|@reduxjs\/toolkit)/;

function resolveRequest(context, name, platform) {
  const isESMImport = context.isESMImport || DUAL_PACKAGE_PATTERN.test(name);
  return context.resolveRequest({ ...context, isESMImport }, name, platform);
}

const config = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: [/[\\/](\.data|test-results)[\\/]/], resolveRequest },
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  // tsconfig.json already lists nativewind/types.
  disableTypeScriptGeneration: true,
});
