const { default: Sequencer } = require('@jest/test-sequencer');

/**
 * Starts one Android file beside the iOS files. Each project has its own transform cache, and two
 * workers that start the same project on an empty cache both compile every module.
 */
module.exports = class PlatformSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const androidTest = sortedTests.find(
      (test) => test.context.config.displayName.name === 'Android',
    );
    return androidTest
      ? [androidTest, ...sortedTests.filter((test) => test !== androidTest)]
      : sortedTests;
  }
};
