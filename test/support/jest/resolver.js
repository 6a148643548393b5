const resolveModule = require('react-native-reanimated/jest/resolver');

// A test file with the export condition `android` gets Android's modules instead of those of iOS.
// A second Jest project would do the same, but would transform every module again.
module.exports = (request, options) =>
  resolveModule(request, {
    ...options,
    extensions: options.conditions?.includes('android')
      ? options.extensions?.map((extension) => extension.replace('.ios.', '.android.'))
      : options.extensions,
  });
