const { testEnvironment } = require("jest-expo/jest-preset");

const ReactNativeEnvironment = require(testEnvironment);

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, so assigning its TZ has no effect. */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.setTimeZone = timeZone => {
      process.env.TZ = timeZone;
    };
  }
};
