function isLibraryFile(filename) {
  return Boolean(filename?.includes('node_modules'));
}

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  overrides: [
    // nativewind/babel includes the worklets plugin. It also wraps every view, which no library needs.
    { exclude: isLibraryFile, presets: ['nativewind/babel'] },
    { include: isLibraryFile, plugins: ['react-native-worklets/plugin'] },
  ],
};
