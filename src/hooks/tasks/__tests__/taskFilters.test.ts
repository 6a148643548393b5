import fc from 'fast-check';

import { TASK_STATUSES, type Task } from '@domain/tasks';

import { groupTasksByFilter, listTasksAwaitingReassignment } from '../taskFilters';

function buildTask(overrides) {
  return {
    created_at: '2027-01-08T14:00:00.000Z',
    id: 'task',
    operation_id: null,
    priority: 2,
    reassigned_from: null,
    status: 'offered',
    updated_at: '2027-01-08T14:00:00.000Z',
    ...overrides,
  } as Task;
}

describe('listTasksAwaitingReassignment', () => {
  const declined = buildTask({ status: 'declined' });

  it('includes a declined task without a replacement', () => {
    expect(listTasksAwaitingReassignment([declined], {})).toEqual([declined]);
  });

  it('excludes a declined task with a replacement', () => {
    const replacement = buildTask({ id: 'replacement', reassigned_from: declined.id });
    expect(listTasksAwaitingReassignment([declined, replacement], {})).toEqual([]);
  });

  it.each([
    ['open', 1],
    ['closed', 0],
  ])('for an operation that is %s, lists %i tasks', (status, expectedCount) => {
    const tasks = [{ ...declined, operation_id: 'operation' }];
    const operations = { operation: { status } } as never;
    expect(listTasksAwaitingReassignment(tasks, operations)).toHaveLength(expectedCount);
  });
});

describe('groupTasksByFilter', () => {
  it('orders open tasks by status, then priority', () => {
    const tasks = [
      buildTask({ id: 'third', priority: 1, status: 'on_scene' }),
      buildTask({ id: 'second', priority: 3 }),
      buildTask({ id: 'first', priority: 1 }),
    ];
    const ids = groupTasksByFilter(tasks, []).open.map(({ id }) => id);
    expect(ids).toEqual(['first', 'second', 'third']);
  });

  it('puts each task under exactly one of open and finished', () => {
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...TASK_STATUSES)), (statuses) => {
        const tasks = statuses.map((status, index) => buildTask({ id: String(index), status }));
        const { finished, open } = groupTasksByFilter(
          tasks,
          listTasksAwaitingReassignment(tasks, {}),
        );
        expect([...open, ...finished].sort((a, b) => Number(a.id) - Number(b.id))).toEqual(tasks);
      }),
      { seed: 1 },
    );
  });
});
