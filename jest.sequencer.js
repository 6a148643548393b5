const { default: DefaultSequencer } = require('@jest/test-sequencer');

const isIosAppTest = ({ path }) => path.endsWith('iosApp.test.tsx');

/**
 * With an empty cache, Jest starts the two phone app tests together, and both transform the whole
 * app. Starting one first lets the other read its results from the cache.
 */
module.exports = class IosFirstSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => Number(isIosAppTest(b)) - Number(isIosAppTest(a)));
  }
};
