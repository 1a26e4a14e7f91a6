const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Gives each screen test its own stand-in API. It runs outside Jest's sandbox, as plain Node. */
module.exports = class StandInEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startStandIn } = await import('./standIn.js');
    this.global.host = { startStandIn, fetch, importModule: (path) => import(path) };
  }
};
