const { TestEnvironment } = require('jest-environment-node');

function setTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

/**
 * Starts every test in the project's `timeZone` and exposes a global `setTimeZone(name)`.
 * A test cannot assign `process.env.TZ` itself, because Jest gives it a copy of `process.env`.
 */
module.exports = class TimeZoneEnvironment extends TestEnvironment {
  constructor(config, context) {
    super(config, context);
    this.timeZone = config.projectConfig.testEnvironmentOptions.timeZone ?? 'UTC';
    this.global.setTimeZone = setTimeZone;
    setTimeZone(this.timeZone);
  }

  handleTestEvent(event) {
    if (event.name === 'test_done') setTimeZone(this.timeZone);
  }
};
