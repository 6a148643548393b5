const { clearTimeout } = require('node:timers');
const { TestEnvironment } = require('jest-environment-node');

/**
 * Ends a test file's timers with the file. Two libraries cannot be stopped: redux-persist's write
 * interval delays the worker's exit, and a rate limiter's expiry keeps every module in memory.
 */
module.exports = class TimerClearingEnvironment extends TestEnvironment {
  timers = [];

  async setup() {
    await super.setup();
    for (const name of ['setInterval', 'setTimeout']) {
      this.global[name] = new Proxy(globalThis[name], {
        apply: (createTimer, _receiver, timerArguments) => {
          const timer = createTimer(...timerArguments);
          this.timers.push(timer);
          return timer;
        },
      });
    }
  }

  async teardown() {
    for (const timer of this.timers.splice(0)) {
      clearTimeout(timer);
    }
    await super.teardown();
  }
};
