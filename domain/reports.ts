import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  nullableIdSchema,
  syncedRowSchema,
  timestampSchema,
  utcTimestampSchema,
} from './fields';
import { copiedFixEngagementSchema, fixInputSchema, type FixInput } from './fixes';
import type { Coordinates } from './geo';

export const MAX_REPORT_LENGTH = 4000;
export const MAX_PHOTOS_PER_REPORT = 5;

const reportPositionSchema = z.object({
  lat: latitudeSchema.nullable(),
  lng: longitudeSchema.nullable(),
  position_engagement_id: copiedFixEngagementSchema,
  position_source: z
    .enum(['member', 'pin', 'target'])
    .nullable()
    .describe(
      'Null if the report never had a position. `member` without coordinates means that they were deleted.',
    ),
});
export type ReportPosition = z.output<typeof reportPositionSchema>;

export const reportSchema = syncedRowSchema
  .extend({
    ...reportPositionSchema.shape,
    author_id: idSchema,
    body: z.string(),
    created_at: utcTimestampSchema.describe(
      'When the author submitted it, which may be long before the server received it.',
    ),
    operation_id: nullableIdSchema,
    photo_paths: z.array(z.string()),
  })
  .meta({ id: 'Report' });
export type Report = z.output<typeof reportSchema>;

export const reportBodySchema = createTextSchema(1, MAX_REPORT_LENGTH);

export const reportInputSchema = z
  .object({
    at: timestampSchema.nullish(),
    body: reportBodySchema,
    fix: fixInputSchema
      .nullish()
      .describe("The device's latest fix. It is used only if it passes the consent rule."),
    id: idSchema,
    lat: latitudeSchema.nullish().describe('With `lng`, a pin that the author placed.'),
    lng: longitudeSchema.nullish(),
    operation_id: idSchema.nullish(),
    photo_ids: z
      .array(idSchema)
      .max(MAX_PHOTOS_PER_REPORT)
      .refine((ids) => new Set(ids).size === ids.length, 'Expected distinct ids')
      .default([]),
    task_id: idSchema.nullish().describe('Supplies the target of a report that has no operation.'),
  })
  .refine(({ lat, lng }) => (typeof lat === 'number') === (typeof lng === 'number'), {
    error: 'Expected both lat and lng, or neither',
    path: ['lat'],
  });
export type ReportInput = z.output<typeof reportInputSchema>;

export function findReportCoordinates({
  lat,
  lng,
}: Pick<ReportInput, 'lat' | 'lng'>): Coordinates | null {
  return typeof lat === 'number' && typeof lng === 'number' ? { lat, lng } : null;
}

interface PositionCandidates {
  fix?: FixInput | null;
  pin?: Coordinates | null;
  target?: Coordinates | null;
}

/** A pin takes precedence over the author's own fix, and the fix over the target. */
export function resolveReportPosition({ fix, pin, target }: PositionCandidates): ReportPosition {
  if (pin) {
    return { ...pin, position_engagement_id: null, position_source: 'pin' };
  }
  if (fix) {
    const { engagement_id, lat, lng } = fix;
    return { lat, lng, position_engagement_id: engagement_id, position_source: 'member' };
  }
  if (target) {
    return { ...target, position_engagement_id: null, position_source: 'target' };
  }
  return { lat: null, lng: null, position_engagement_id: null, position_source: null };
}
