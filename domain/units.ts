import type { UnitContact } from './contact';
import type { EtaFields } from './eta';
import type { SyncedRow, Timestamp } from './fields';
import type { Task, TaskStatus } from './tasks';
import { MINUTE_MS } from './time';

export const STALE_AFTER_MS = 2 * MINUTE_MS;

/**
 * A member with an accepted engagement. `id` equals `member_id`. A new fix changes the position
 * without changing `seq`: positions travel in `fix` frames and in `GET /units`. So does a
 * contact, in `contact` frames.
 */
export interface Unit extends EtaFields, SyncedRow, UnitContact {
  /** Set from when the contact timeout expires until the next contact. */
  contact_lost_at: null | Timestamp;
  /** Set when the member's last accepted engagement ends. */
  deleted_at: null | Timestamp;
  lat: null | number;
  lng: null | number;
  member_id: string;
  /** Every open operation that the member has accepted, directly or through a task. */
  operation_ids: string[];
  recorded_at: null | Timestamp;
  sharing_enabled: boolean;
  /** When the server learned that consent holds. Null while it does not. */
  sharing_started_at: null | Timestamp;
  task_id: null | string;
  task_status: null | TaskStatus;
  task_title: null | string;
  /** A small, permanent, per-organization number that identifies the unit in `fix` frames. */
  unit_number: number;
}

export function isPositionStale(recordedAtMs: number, nowMs: number): boolean {
  return nowMs - recordedAtMs > STALE_AFTER_MS;
}

/** The task that a member is working on: one under way before one merely accepted, then the latest. */
export function pickCurrentTask<Candidate extends Pick<Task, 'sos_id' | 'status' | 'updated_at'>>(
  tasks: readonly Candidate[],
): Candidate | undefined {
  const newestFirst = tasks
    .filter(({ sos_id }) => !sos_id)
    .sort((a, b) => Date.parse(b.updated_at) - Date.parse(a.updated_at));
  return (
    newestFirst.find(({ status }) => status === 'en_route' || status === 'on_scene') ??
    newestFirst.find(({ status }) => status === 'accepted')
  );
}
