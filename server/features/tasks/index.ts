import {
  reassignmentSchema,
  statusChangeSchema,
  taskInputSchema,
  taskPatchSchema,
  taskSchema,
} from '@domain/tasks';
import type { Collection } from '@server/core/collection';
import { defineGetRoute, defineListRoute } from '@server/http/collectionRoutes';
import { defineRoute } from '@server/http/route';

import type { Feature } from '../feature';
import { createTask, dismissTask, reassignTask, updateTask } from './assignment';
import { changeTaskStatus } from './status';

const UNRESOLVED_CONDITION = `declined.dismissed_at IS NULL
  AND NOT EXISTS (SELECT 1 FROM tasks WHERE reassigned_from = declined.id)`;

/** Unfinished tasks, and declined ones that a dispatcher has yet to reassign or dismiss. */
const OPEN_TASK_CONDITION = `id IN (
  SELECT id FROM tasks WHERE finished_at IS NULL
  UNION ALL
  SELECT declined.id FROM operations CROSS JOIN tasks AS declined ON declined.operation_id = operations.id
  WHERE operations.status = 'open' AND declined.status = 'declined' AND ${UNRESOLVED_CONDITION}
  UNION ALL
  SELECT id FROM tasks AS declined
  WHERE status = 'declined' AND operation_id IS NULL AND ${UNRESOLVED_CONDITION}
)`;

export const tasksCollection: Collection<'tasks'> = {
  name: 'tasks',
  audience: { kind: 'member', column: 'assignee_id' },
  booleanColumns: ['eta_approx'],
  snapshot: { condition: OPEN_TASK_CONDITION, recentCount: 200 },
  sortColumn: 'created_at',
};

export const tasksFeature: Feature = {
  routes: [
    defineListRoute('tasks', {
      path: '/tasks',
      filterColumns: ['assignee_id', 'operation_id', 'status'],
    }),
    defineGetRoute('tasks', '/tasks/:id'),
    defineRoute({
      method: 'post',
      path: '/tasks',
      summary: 'Create a task and offer it to its assignee',
      access: 'dispatcher',
      body: taskInputSchema,
      replies: { 200: taskSchema, 201: taskSchema },
      handle: ({ body, runWrite }) => runWrite((context) => createTask(context, body)),
    }),
    defineRoute({
      method: 'patch',
      path: '/tasks/:id',
      summary: "Change an unfinished task's details",
      access: 'dispatcher',
      body: taskPatchSchema,
      replies: { 200: taskSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => updateTask(context, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/tasks/:id/status',
      summary: 'Move a task forward, or cancel it',
      access: 'field',
      body: statusChangeSchema,
      replies: { 200: taskSchema },
      handle: ({ body, id, runWrite }) =>
        runWrite((context) => changeTaskStatus(context, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/tasks/:id/reassign',
      summary: 'Replace a task with a linked one for another member',
      access: 'dispatcher',
      body: reassignmentSchema,
      replies: { 200: taskSchema, 201: taskSchema },
      handle: ({ body, id, runWrite }) => runWrite((context) => reassignTask(context, id, body)),
    }),
    defineRoute({
      method: 'post',
      path: '/tasks/:id/dismiss',
      summary: 'Mark a declined task as needing no replacement',
      access: 'dispatcher',
      replies: { 200: taskSchema },
      handle: ({ id, runWrite }) => runWrite((context) => dismissTask(context, id)),
    }),
  ],
};
