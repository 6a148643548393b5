const { default: DefaultSequencer } = require('@jest/test-sequencer');

function moveTest(tests, fileName, newIndex) {
  const index = tests.findIndex(({ path }) => path.endsWith(fileName));
  if (index !== -1) {
    tests.splice(newIndex, 0, ...tests.splice(index, 1));
  }
}

/** With an empty cache, Jest orders by file size, which would start these slow files last. */
module.exports = class SlowFirstSequencer extends DefaultSequencer {
  sort(unsortedTests) {
    const tests = super.sort(unsortedTests);
    moveTest(tests, 'simulation.test.ts', 0);
    moveTest(tests, 'iosApp.test.tsx', 0);
    // Late enough to find the whole app already transformed.
    moveTest(tests, 'androidApp.test.tsx', Math.floor(tests.length / 2));
    return tests;
  }
};
