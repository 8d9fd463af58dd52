const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** The presets replace `fetch` with a stub, so Node's own is put by for `set-up.ts` to hand back. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.nodeFetch = fetch;
  }
};
