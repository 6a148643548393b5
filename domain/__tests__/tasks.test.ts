import fc from 'fast-check';

import {
  findStatusChangeError,
  getNextStatus,
  isFinalStatus,
  statusChangeSchema,
  TASK_PROGRESSION,
  TASK_STATUSES,
} from '../tasks';
import { toTimestamp } from '../time';

fc.configureGlobal({ numRuns: 500, seed: 1 });

// A narrow range, so that equal stamps are frequent.
const timestamps = fc.integer({ max: 3, min: 0 }).map((epochMs) => toTimestamp(epochMs));
const tasks = fc.record({ status: fc.constantFrom(...TASK_STATUSES), updated_at: timestamps });
const permittedChanges = fc
  .record({
    changedAt: timestamps,
    status: fc.constantFrom(...statusChangeSchema.shape.status.options),
    task: tasks,
  })
  .filter(({ changedAt, status, task }) => findStatusChangeError(task, status, changedAt) === null);

test('completed, declined and cancelled are the final statuses', () => {
  expect(TASK_STATUSES.filter((status) => isFinalStatus(status))).toEqual([
    'completed',
    'declined',
    'cancelled',
  ]);
});

test('no change leaves a final status', () => {
  fc.assert(fc.property(permittedChanges, ({ task }) => !isFinalStatus(task.status)));
});

test('every change but a cancellation moves an accepted task forward', () => {
  fc.assert(
    fc.property(permittedChanges, ({ status, task }) => {
      fc.pre(status !== 'cancelled');
      expect(task.status).not.toBe('offered');
      expect(TASK_PROGRESSION.indexOf(status)).toBeGreaterThan(
        TASK_PROGRESSION.indexOf(task.status),
      );
    }),
  );
});

test('only a final status applies with an older stamp', () => {
  fc.assert(
    fc.property(
      permittedChanges,
      ({ changedAt, status, task }) => changedAt >= task.updated_at || isFinalStatus(status),
    ),
  );
});

test('an unfinished task can be cancelled with any stamp', () => {
  fc.assert(
    fc.property(tasks, timestamps, (task, changedAt) => {
      fc.pre(!isFinalStatus(task.status));
      expect(findStatusChangeError(task, 'cancelled', changedAt)).toBeNull();
    }),
  );
});

test('the next status is always permitted', () => {
  fc.assert(
    fc.property(tasks, (task) => {
      const nextStatus = getNextStatus(task.status);
      fc.pre(nextStatus !== null);
      expect(findStatusChangeError(task, nextStatus, task.updated_at)).toBeNull();
    }),
  );
});
