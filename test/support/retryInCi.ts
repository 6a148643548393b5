// These tests use real sockets and timers. Every failed attempt is printed, also if a retry passes.
if (process.env.CI) {
  jest.retryTimes(2, { logErrorsBeforeRetry: true });
}
