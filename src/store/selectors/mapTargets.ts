import { createSelector } from '@reduxjs/toolkit';

import { getTarget, type Coordinates } from '@domain/geo';
import type { IncidentType } from '@domain/incidents';
import type { Operation } from '@domain/operations';
import { isFinalStatus, type Task } from '@domain/tasks';

import type { RootState } from '../createStore';
import { selectRows } from './rows';

export interface MapTarget {
  coordinates: Coordinates;
  /** The id of the operation or task. */
  id: string;
  kind: 'operation' | 'task';
  title: string;
  type: IncidentType;
}

function toMapTarget(row: Operation | Task, kind: MapTarget['kind']): MapTarget {
  return { coordinates: getTarget(row), id: row.id, kind, title: row.title, type: row.type };
}

/** The most urgent first and, within a priority, the newest. */
export const selectOpenOperations = createSelector(
  [(state: RootState) => selectRows(state, 'operations')],
  (operations) =>
    operations
      .filter(({ status }) => status === 'open')
      .sort((a, b) => a.priority - b.priority || Date.parse(b.opened_at) - Date.parse(a.opened_at)),
);

export const selectMapTargets = createSelector(
  [selectOpenOperations, (state: RootState) => selectRows(state, 'tasks')],
  (operations, tasks) => [
    ...operations.map((operation) => toMapTarget(operation, 'operation')),
    ...tasks
      .filter(({ sos_id, status }) => !sos_id && !isFinalStatus(status))
      .map((task) => toMapTarget(task, 'task')),
  ],
);
