import { listGroupAssigneeIds, type Task } from '../tasks';

function buildTask(assignee_id, overrides = {}) {
  return { assignee_id, id: assignee_id, status: 'offered', title: 'Roof', ...overrides } as Task;
}

const DECLINED_TASK = buildTask('elif', { status: 'declined' });

test('the assignees of a group include those who have yet to answer', () => {
  expect(listGroupAssigneeIds(DECLINED_TASK, [DECLINED_TASK, buildTask('can')])).toEqual([
    'elif',
    'can',
  ]);
});

test.each([{ status: 'cancelled' }, { title: 'Cellar' }, { operation_id: 'other' }])(
  'the assignee of a task with %j is not in the group',
  (overrides) => {
    expect(listGroupAssigneeIds(DECLINED_TASK, [buildTask('can', overrides)])).toEqual(['elif']);
  },
);
