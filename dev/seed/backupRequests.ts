import { randomUUID } from 'node:crypto';

import { buildBackupTaskDetails } from '@domain/backupRequests';
import { postBackupRequest } from '@/data/services/backupRequests';
import { fetchRowPage } from '@/data/services/collections';
import { postTask } from '@/data/services/tasks';

import { ACCOUNTS } from './accounts';
import { createAcceptEvent, createFixEvent } from './dispatchEvents';
import type { SeedContext, SeedEvent } from './seedContext';

const { deniz, mert, selin } = ACCOUNTS;

async function seedPartlyAssignedRequest({ getSession }: SeedContext): Promise<void> {
  const { api } = getSession(mert);
  const { items } = await fetchRowPage(api, 'tasks', { status: 'on_scene' });
  const [task] = items;
  if (task === undefined) {
    throw new Error(`Cannot seed a backup request: ${mert.email} has no on_scene task`);
  }
  const request = await postBackupRequest(api, {
    count: 2,
    id: randomUUID(),
    note: 'Heavy smoke on the first floor. I need two with breathing apparatus.',
    task_id: task.id,
  });
  await postTask(getSession(deniz).api, {
    ...buildBackupTaskDetails(request, task, `Backup: ${task.title}`),
    assignee_id: getSession(selin).memberId,
    id: randomUUID(),
  });
}

export const BACKUP_REQUEST_EVENTS: SeedEvent[] = [
  createFixEvent(mert, 3.3),
  { minutesAgo: 3.2, run: seedPartlyAssignedRequest },
  createAcceptEvent(selin, 2.8),
];
