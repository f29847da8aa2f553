const path = require('node:path');
const { default: Sequencer } = require('@jest/test-sequencer');

function isUnitTest(test) {
  return test.path.startsWith(path.join(test.context.config.rootDir, 'src'));
}

/**
 * Starts with one whole-app file of each project, then the unit tests. Each project has its own transform
 * cache, and two workers that load the app in one project on an empty cache both compile every module.
 */
module.exports = class PlatformSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstAppTests = ['Android', 'iOS'].flatMap(
      (projectName) =>
        sortedTests.find(
          (test) => test.context.config.displayName.name === projectName && !isUnitTest(test),
        ) ?? [],
    );
    return [...new Set([...firstAppTests, ...sortedTests.filter(isUnitTest), ...sortedTests])];
  }
};
