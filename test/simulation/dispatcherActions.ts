import { randomUUID } from 'node:crypto';

import { canReassignTask, isFinalStatus } from '@domain/tasks';

import { buildOperationInput, TARGET } from '../support/apiClient';
import { createRowCounter, recordWrite } from './recordWrite';

const listOpenOperations = ({ device }) =>
  device.listRows('operations').filter(({ status }) => status === 'open');

/** `listTargets` reads what the user's screens offer. `runAction` acts on one of those targets. */
export const DISPATCHER_ACTIONS = {
  acknowledgeSos: {
    listTargets: ({ device }) =>
      device
        .listRows('sos')
        .filter((sos) => sos.acknowledged_at === null && sos.cleared_at === null),
    runAction: (user, sos) =>
      recordWrite(
        user,
        ['acknowledgeSos', sos],
        createRowCounter(
          'sos',
          (row) => row.id === sos.id && (row.acknowledged_at ?? row.cleared_at),
        ),
      ),
  },
  cancelTask: {
    listTargets: ({ device }) =>
      device.listRows('tasks').filter(({ status }) => !isFinalStatus(status)),
    runAction: (user, task) =>
      recordWrite(
        user,
        ['changeTaskStatus', task, 'cancelled'],
        createRowCounter('tasks', ({ id, status }) => id === task.id && status === 'cancelled'),
      ),
  },
  closeOperation: {
    listTargets: listOpenOperations,
    runAction: (user, operation) =>
      recordWrite(
        user,
        ['closeOperation', operation],
        createRowCounter(
          'operations',
          ({ id, status }) => id === operation.id && status === 'closed',
        ),
      ),
  },
  offerTask: {
    listTargets: (_user, { memberIds }) => memberIds,
    runAction: (user, memberId) => {
      const title = `Task ${randomUUID()}`;
      const operation_id = listOpenOperations(user)[0]?.id;
      return recordWrite(
        user,
        [
          'offerTasks',
          { ...TARGET, description: '', operation_id, priority: 1, title, type: 'fire' },
          [memberId],
        ],
        createRowCounter('tasks', (row) => row.title === title && row.reassigned_from === null),
      );
    },
    weight: 4,
  },
  openOperation: {
    listTargets: (user, { memberIds }) =>
      listOpenOperations(user).length === 0 ? [memberIds] : [],
    runAction: (user, member_ids) => {
      const input = buildOperationInput({ member_ids, title: `Operation ${randomUUID()}` });
      return recordWrite(
        user,
        ['openOperation', input],
        createRowCounter('operations', ({ title }) => title === input.title),
      );
    },
    weight: 4,
  },
  reassignTask: {
    listTargets: ({ device }, { memberIds }) =>
      device
        .listRows('tasks')
        .filter(canReassignTask)
        .flatMap((task) =>
          memberIds
            .filter((id) => id !== task.assignee_id)
            .map((assignee_id) => ({ assignee_id, task })),
        ),
    runAction: (user, { assignee_id, task }) => {
      const reassignment = { assignee_id, id: randomUUID() };
      return recordWrite(
        user,
        ['reassignTask', task, reassignment],
        createRowCounter('tasks', ({ id }) => id === reassignment.id),
      );
    },
    weight: 2,
  },
};
