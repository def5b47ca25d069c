const PresetEnvironment = require(
  require('@react-native/jest-preset').testEnvironment,
);

/** Gives tests `setTimeZone`. Their own `process.env` is a copy, which Date never sees. */
module.exports = class ZoneEnvironment extends PresetEnvironment {
  async setup() {
    await super.setup();
    this.machineZone = process.env.TZ;
    this.global.setTimeZone = zone => {
      process.env.TZ = zone;
    };
  }

  async teardown() {
    if (this.machineZone === undefined) {
      delete process.env.TZ;
    } else {
      process.env.TZ = this.machineZone;
    }
    await super.teardown();
  }
};
