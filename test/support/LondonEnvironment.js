const { TestEnvironment } = require('jest-environment-node');

/** Runs a test file in Europe/London. A test cannot set TZ, because it sees a copy of process.env. */
module.exports = class LondonEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    this.originalTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    process.env.TZ = 'Europe/London';
  }

  async teardown() {
    process.env.TZ = this.originalTimeZone;
    await super.teardown();
  }
};
