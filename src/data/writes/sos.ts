import { buildSos, listCoveredSos, type SosClearance, type SosInput } from '@domain/sos';
import { buildSosEngagement, buildSosTask, type SosSharing } from '@domain/sosTasks';
import type { RowTables } from '@/types/rows';

import { postSos, postSosAcknowledgement, postSosClearance, postSosSharing } from '../services/sos';
import { overlayFinishedTask } from './endingOverlay';
import type { WriteDefinition } from './writeDefinition';

function hasOpenSos(rows: RowTables, memberId: string): boolean {
  return Object.values(rows.sos).some(
    ({ cleared_at, member_id }) => member_id === memberId && cleared_at === null,
  );
}

// References no row, so that it waits for nothing, not even the Accept behind its fix.
export const raiseSos: WriteDefinition<SosInput> = {
  priority: 'sos',
  listChangedIds: ({ id }) => [id],
  hasCreatedRow: (rows, { id }) => id in rows.sos,
  sendWrite: async (api, input) => ({ sos: [await postSos(api, input)] }),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    rows.sos[input.id] ??= buildSos(input, author, input.at ?? queuedAt);
  },
};

export const shareSosPosition: WriteDefinition<{
  id: string;
  memberId: string;
  sharing: Required<SosSharing>;
}> = {
  priority: 'sos',
  hasSideEffects: true,
  listChangedIds: ({ memberId, sharing }) => [memberId, sharing.engagement_id, sharing.task_id],
  listReferencedIds: ({ id }) => [id],
  hasCreatedRow: (rows, { sharing }) => sharing.task_id in rows.tasks,
  sendWrite: async (api, { id, sharing }) => ({ tasks: [await postSosSharing(api, id, sharing)] }),
  applyOverlay: (rows, { id, memberId, sharing }) => {
    const sos = rows.sos[id];
    if (!sos || rows.engagements[sharing.engagement_id]) {
      return;
    }
    const task = buildSosTask(sos, sharing.task_id, sharing.at);
    rows.tasks[task.id] ??= task;
    rows.engagements[sharing.engagement_id] = buildSosEngagement(task, sharing.engagement_id);
    Object.assign(rows.members[memberId] ?? {}, {
      sharing_device_id: sharing.device_id,
      sharing_enabled: true,
    });
    if (!hasOpenSos(rows, memberId)) {
      overlayFinishedTask(rows, task.id, 'completed', sharing.at);
    }
  },
};

export const acknowledgeSos: WriteDefinition<{ id: string }> = {
  priority: 'urgent',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id }) => ({ sos: [await postSosAcknowledgement(api, id)] }),
  applyOverlay: (rows, { id }, { author, queuedAt }) => {
    const sos = rows.sos[id];
    if (sos?.acknowledged_at === null) {
      Object.assign(sos, { acknowledged_at: queuedAt, acknowledged_by: author.id });
    }
  },
};

export const clearSos: WriteDefinition<{ id: string; isWithdrawal: boolean } & SosClearance> = {
  priority: 'urgent',
  hasSideEffects: true,
  withdrawsConsent: ({ isWithdrawal }) => isWithdrawal,
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { at, id }) => ({ sos: [await postSosClearance(api, id, { at })] }),
  applyOverlay: (rows, { id }, { author, queuedAt }) => {
    const sos = rows.sos[id];
    if (!sos) {
      return;
    }
    for (const coveredSos of listCoveredSos(sos, Object.values(rows.sos))) {
      Object.assign(coveredSos, { cleared_at: queuedAt, cleared_by: author.id });
    }
    if (hasOpenSos(rows, sos.member_id)) {
      return;
    }
    for (const task of Object.values(rows.tasks)) {
      if (task.sos_id !== null && task.assignee_id === sos.member_id) {
        overlayFinishedTask(rows, task.id, 'completed', queuedAt);
      }
    }
  },
};
