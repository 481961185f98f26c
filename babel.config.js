module.exports = {
  // nativewind/babel includes the worklets plugin that Reanimated needs.
  presets: ['module:@react-native/babel-preset', 'nativewind/babel'],
};
