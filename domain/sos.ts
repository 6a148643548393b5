import { z } from 'zod';

import {
  idSchema,
  timestampSchema,
  UNSYNCED_SEQ,
  type Author,
  type SyncedRow,
  type Timestamp,
} from './fields';
import { fixInputSchema, type FixInput, type TimedCoordinates } from './fixes';
import type { Unit } from './units';

interface SosPosition {
  lat: null | number;
  lng: null | number;
  /** The engagement of the fix that was copied. Its end starts the retention period. */
  position_engagement_id: null | string;
  position_recorded_at: null | Timestamp;
}

export interface Sos extends SosPosition, SyncedRow {
  acknowledged_at: null | Timestamp;
  acknowledged_by: null | string;
  /** Null while the SOS is open. */
  cleared_at: null | Timestamp;
  /** Equals `member_id` if the sender withdrew it. */
  cleared_by: null | string;
  member_id: string;
  /** The open operations that the sender was part of. */
  operation_ids: string[];
  raised_at: Timestamp;
  /** Who may read the row besides dispatchers: the sender and the members of `operation_ids`. */
  recipient_ids: string[];
}

// An invalid `at` or `fix` never fails an SOS.
export const sosInputSchema = z.object({
  at: timestampSchema.nullish().catch(null),
  /** Omitted, the unit's last position is used. Null sends the SOS without a position. */
  fix: fixInputSchema.nullish().catch(undefined),
  id: idSchema,
});
export type SosInput = z.output<typeof sosInputSchema>;

export type SosStatus = 'acknowledged' | 'sent' | 'unsent';

export function getSosStatus({ acknowledged_at, seq }: Sos): SosStatus {
  if (seq === UNSYNCED_SEQ) {
    return 'unsent';
  }
  return acknowledged_at === null ? 'sent' : 'acknowledged';
}

/** The newer of the SOS's own fix and the position of its sender's `unit`. */
export function findSosPosition(sos: Sos, unit: undefined | Unit): null | TimedCoordinates {
  const isUnitNewer = unit?.recorded_at && unit.recorded_at > (sos.position_recorded_at ?? '');
  const { lat, lng, recorded_at } = isUnitNewer
    ? unit
    : { ...sos, recorded_at: sos.position_recorded_at };
  return lat === null || lng === null || recorded_at === null
    ? null
    : { lat, lng, recordedAtMs: Date.parse(recorded_at) };
}

export function getSosTopic(sosId: string): string {
  return `sos:${sosId}`;
}

export function buildSosPosition(fix: FixInput | null | undefined): SosPosition {
  return {
    lat: fix?.lat ?? null,
    lng: fix?.lng ?? null,
    position_engagement_id: fix?.engagement_id ?? null,
    position_recorded_at: fix?.recorded_at ?? null,
  };
}

export function buildSos({ fix, id }: SosInput, sender: Author, raisedAt: Timestamp): Sos {
  return {
    ...buildSosPosition(fix),
    acknowledged_at: null,
    acknowledged_by: null,
    cleared_at: null,
    cleared_by: null,
    id,
    member_id: sender.id,
    operation_ids: [],
    org_id: sender.org_id,
    raised_at: raisedAt,
    recipient_ids: [sender.id],
    seq: UNSYNCED_SEQ,
  };
}

/** Acknowledging or clearing an SOS also covers its sender's earlier open ones, never a later one. */
export function listCoveredSos(sos: Sos, candidates: readonly Sos[]): Sos[] {
  return candidates.filter(
    ({ cleared_at, member_id, raised_at }) =>
      sos.cleared_at === null &&
      cleared_at === null &&
      member_id === sos.member_id &&
      raised_at <= sos.raised_at,
  );
}
