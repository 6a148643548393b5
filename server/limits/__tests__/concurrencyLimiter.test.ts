import { setImmediate as waitForNextTurn } from 'node:timers/promises';

import { ConcurrencyLimiter } from '../concurrencyLimiter';

const createSignal = () => new AbortController().signal;

test('runs at most maxRunningCount jobs at a time', async () => {
  const limiter = new ConcurrencyLimiter(2);
  let runningCount = 0;
  const countRunningJobs = async () => {
    runningCount += 1;
    const countAtStart = runningCount;
    await waitForNextTurn();
    runningCount -= 1;
    return countAtStart;
  };
  const counts = await Promise.all(
    Array.from({ length: 6 }, () => limiter.runJob(countRunningJobs, createSignal())),
  );
  expect(Math.max(...counts)).toBe(2);
});

test('never runs a job that was aborted while queued', async () => {
  const limiter = new ConcurrencyLimiter(1);
  const controller = new AbortController();
  const queuedJob = jest.fn();
  const results = Promise.allSettled([
    limiter.runJob(waitForNextTurn, createSignal()),
    limiter.runJob(queuedJob, controller.signal),
    limiter.runJob(waitForNextTurn, createSignal()),
  ]);
  controller.abort();
  expect(await results).toMatchObject([
    { status: 'fulfilled' },
    { status: 'rejected' },
    { status: 'fulfilled' },
  ]);
  expect(queuedJob).not.toHaveBeenCalled();
});

test('starts the next job after a failed one', async () => {
  const limiter = new ConcurrencyLimiter(1);
  await expect(
    limiter.runJob(() => Promise.reject(new Error('Job failed')), createSignal()),
  ).rejects.toThrow('Job failed');
  expect(await limiter.runJob(async () => 'result', createSignal())).toBe('result');
});
