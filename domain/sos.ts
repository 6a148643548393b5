import { z } from 'zod';

import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  timestampSchema,
  UNSYNCED_SEQ,
  utcTimestampSchema,
  type Author,
  type Timestamp,
} from './fields';
import {
  copiedFixEngagementSchema,
  fixInputSchema,
  type FixInput,
  type TimedCoordinates,
} from './fixes';
import type { Unit } from './units';

const sosPositionSchema = z.object({
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  position_engagement_id: copiedFixEngagementSchema,
  position_recorded_at: nullableTimestampSchema,
});
type SosPosition = z.output<typeof sosPositionSchema>;

export const sosSchema = syncedRowSchema
  .extend({
    ...sosPositionSchema.shape,
    acknowledged_at: nullableTimestampSchema,
    acknowledged_by: nullableIdSchema,
    cleared_at: nullableTimestampSchema.describe('Null while the SOS is open.'),
    cleared_by: nullableIdSchema.describe('Equals `member_id` if the sender withdrew it.'),
    member_id: idSchema,
    operation_ids: z.array(idSchema).describe('The open operations that the sender was part of.'),
    raised_at: utcTimestampSchema,
    recipient_ids: z
      .array(idSchema)
      .describe('Readers besides dispatchers: the sender and the members of `operation_ids`.'),
  })
  .meta({ id: 'Sos' });
export type Sos = z.output<typeof sosSchema>;

// An invalid `at` or `fix` never fails an SOS.
export const sosInputSchema = z.object({
  at: timestampSchema.nullish().catch(null),
  fix: fixInputSchema
    .nullish()
    .catch(undefined)
    .describe("Omitted, the unit's last position is used. Null sends the SOS without a position."),
  id: idSchema,
});
export type SosInput = z.output<typeof sosInputSchema>;

export const sosClearanceSchema = z.object({
  at: timestampSchema
    .optional()
    .describe('When the sender withdrew it. Ignored from another member.'),
});
export type SosClearance = z.output<typeof sosClearanceSchema>;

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
