const path = require('node:path');
const { default: Sequencer } = require('@jest/test-sequencer');

const SOURCE_DIRECTORY = path.resolve(__dirname, '../../src');

/**
 * Starts with one whole-app file of each project, then the unit tests. Each project has its own transform
 * cache, and two workers that load the app in one project on an empty cache both compile every module.
 */
module.exports = class PlatformSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const unitTests = sortedTests.filter((test) => test.path.startsWith(SOURCE_DIRECTORY));
    const firstAppTests = ['Android', 'iOS'].flatMap(
      (projectName) =>
        sortedTests.find(
          (test) =>
            test.context.config.displayName.name === projectName && !unitTests.includes(test),
        ) ?? [],
    );
    return [...new Set([...firstAppTests, ...unitTests, ...sortedTests])];
  }
};
