const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/** Exposes `setTimeZone`. A test's own `process.env` is a copy, so assigning `TZ` there has no effect. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
    this.global.setTimeZone('Europe/London');
  }
};
