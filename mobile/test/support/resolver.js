const reactNative = require('@react-native/jest-preset/jest/resolver');
const worklets = require('react-native-worklets/jest/resolver');

module.exports = (request, options) =>
  worklets(request, {
    ...options,
    defaultResolver: (name, inner) =>
      reactNative(name, { ...inner, defaultResolver: options.defaultResolver }),
  });
