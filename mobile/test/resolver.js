const resolveForReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveForWorklets = require('react-native-worklets/jest/resolver');

// Each library ships a resolver, and Jest takes only one.
module.exports = (request, options) =>
  resolveForWorklets(request, {
    ...options,
    defaultResolver: (name, narrowed) =>
      resolveForReactNative(name, { ...narrowed, defaultResolver: options.defaultResolver }),
  });
