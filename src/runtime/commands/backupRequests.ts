import type { BackupDetails, BackupRequest } from '@domain/backupRequests';
import type { Task } from '@domain/tasks';
import { toTimestamp } from '@domain/time';

import type { Runtime } from '../types';

export function requestBackup(
  { clock, platform, sessions }: Runtime,
  task: Task,
  details: BackupDetails,
): Promise<void> {
  const { outbox, tracker } = sessions.getSession();
  const input = {
    ...details,
    at: toTimestamp(clock.now()),
    fix: tracker.findLatestFix(),
    id: platform.device.createUuid(),
    task_id: task.id,
  };
  return outbox.enqueueWrite(
    'requestBackup',
    input,
    [task.title, details.note].filter(Boolean).join(' · '),
  );
}

export function cancelBackupRequest(
  { sessions }: Runtime,
  { id, note }: BackupRequest,
): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('cancelBackupRequest', { id }, note ?? '');
}
