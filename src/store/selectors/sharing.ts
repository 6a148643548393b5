import { createSelector } from '@reduxjs/toolkit';

import type { Engagement } from '@domain/engagements';
import type { Operation } from '@domain/operations';
import type { Task } from '@domain/tasks';
import { pickCurrentTask } from '@domain/units';

import type { RootState } from '../createStore';
import { selectCurrentMember, selectRow, selectRows } from './rows';

const selectMemberId = (state: RootState): null | string => state.session.memberId;

export const selectOwnEngagements = createSelector(
  [(state: RootState) => selectRows(state, 'engagements'), selectMemberId],
  (engagements, memberId) => engagements.filter(({ member_id }) => member_id === memberId),
);

export const selectAcceptedEngagements = createSelector([selectOwnEngagements], (engagements) =>
  engagements.filter(({ state }) => state === 'accepted'),
);

const selectOwnTasks = createSelector(
  [(state: RootState) => selectRows(state, 'tasks'), selectMemberId],
  (tasks, memberId) => tasks.filter(({ assignee_id }) => assignee_id === memberId),
);

export const selectCurrentTask = createSelector([selectOwnTasks], (tasks) =>
  pickCurrentTask(tasks),
);

export function selectIsEnRoute(state: RootState): boolean {
  return selectOwnTasks(state).some(({ status }) => status === 'en_route');
}

/** Whether this device records positions, or the first reason why it does not. */
export type SharingState =
  | 'not_engaged'
  | 'other_device'
  | 'paused_in_background'
  | 'permission_missing'
  | 'sharing'
  | 'switched_off';

export function selectSharingState(state: RootState): SharingState {
  const member = selectCurrentMember(state);
  const { isForeground, locationPermission } = state.deviceStatus;
  if (member?.status !== 'active' || selectAcceptedEngagements(state).length === 0) {
    return 'not_engaged';
  }
  if (!member.sharing_enabled) {
    return 'switched_off';
  }
  if (member.sharing_device_id !== state.session.deviceId) {
    return 'other_device';
  }
  if (locationPermission !== 'foreground' && locationPermission !== 'background') {
    return 'permission_missing';
  }
  return locationPermission === 'foreground' && !isForeground ? 'paused_in_background' : 'sharing';
}

const RECORDING_DEVICE_STATES = new Set<SharingState>([
  'paused_in_background',
  'permission_missing',
  'sharing',
]);

/** True while consent holds for this device, whether or not the system lets it read positions. */
export function selectIsRecordingDevice(state: RootState): boolean {
  return RECORDING_DEVICE_STATES.has(selectSharingState(state));
}

/** The task that an engagement is for or, if it has none, its operation. */
export function selectEngagementSubject(
  state: RootState,
  { operation_id, task_id }: Engagement,
): Operation | Task | undefined {
  return task_id === null
    ? selectRow(state, 'operations', operation_id)
    : selectRow(state, 'tasks', task_id);
}
