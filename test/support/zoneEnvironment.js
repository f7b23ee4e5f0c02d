const { TestEnvironment } = require('jest-environment-node');

/**
 * Gives a test file `setTimeZone('Asia/Tokyo')`, which moves `Date` and `Intl` as a flight would.
 * Tests see only a copy of `process.env`, so the real one has to be set from out here.
 */
module.exports = class ZoneEnvironment extends TestEnvironment {
  homeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (zone) => {
      process.env.TZ = zone;
    };
  }

  handleTestEvent({ name }) {
    if (name !== 'test_done') return;
    if (this.homeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.homeZone;
  }
};
