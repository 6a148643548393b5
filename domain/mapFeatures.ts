import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  nullableIdSchema,
  nullableTimestampSchema,
  syncedRowSchema,
  utcTimestampSchema,
} from './fields';
import { latLngPairSchema } from './geo';
import { incidentDetailsSchema } from './incidents';
import { hasRole, type Member } from './members';

const FEATURE_KINDS = ['marker', 'perimeter'] as const;
export const MARKER_ICONS = [
  'pin',
  'hydrant',
  'hazard',
  'command_post',
  'first_aid',
  'staging',
  'entrance',
  'roadblock',
] as const;
export const MAX_FEATURE_LABEL_LENGTH = 80;

export type FeatureKind = (typeof FEATURE_KINDS)[number];
export type MarkerIcon = (typeof MARKER_ICONS)[number];
/** What a feature is called and drawn as. */
export type FeatureType = 'hazard_zone' | 'perimeter' | MarkerIcon;

export const POINT_LIMITS_BY_KIND: Record<FeatureKind, { maximum: number; minimum: number }> = {
  marker: { maximum: 1, minimum: 1 },
  perimeter: { maximum: 50, minimum: 3 },
};

export const mapFeatureSchema = syncedRowSchema
  .extend({
    address: z.string().nullable(),
    coords: z
      .array(latLngPairSchema)
      .describe("A marker's position, or a perimeter's corners in order."),
    created_at: utcTimestampSchema,
    created_by: idSchema,
    deleted_at: nullableTimestampSchema,
    icon: z
      .string()
      .nullable()
      .describe(`Any name is stored. The app draws ${MARKER_ICONS.join(', ')}; others as a pin.`),
    is_hazard: z.boolean().describe('Only a perimeter can be a hazard zone.'),
    kind: z.enum(FEATURE_KINDS),
    label: z.string(),
    operation_id: nullableIdSchema,
  })
  .meta({ id: 'MapFeature' });
export type MapFeature = z.output<typeof mapFeatureSchema>;

export const featureDetailsSchema = z.object({
  address: incidentDetailsSchema.shape.address,
  icon: createTextSchema(1, 40).nullish(),
  is_hazard: z.boolean().optional(),
  label: createTextSchema(1, MAX_FEATURE_LABEL_LENGTH),
  operation_id: idSchema.nullish(),
});
export type FeatureDetails = z.output<typeof featureDetailsSchema>;

export const featureInputSchema = featureDetailsSchema.extend({
  coords: z.array(latLngPairSchema),
  id: idSchema,
  kind: z.enum(FEATURE_KINDS),
});
export type FeatureInput = z.output<typeof featureInputSchema>;

export const featurePatchSchema = featureInputSchema.omit({ id: true, kind: true }).partial();
export type FeaturePatch = z.output<typeof featurePatchSchema>;

export function isValidPointCount(kind: FeatureKind, pointCount: number): boolean {
  const { maximum, minimum } = POINT_LIMITS_BY_KIND[kind];
  return pointCount >= minimum && pointCount <= maximum;
}

/** A missing or unknown `icon` is drawn as a pin. */
export function getMarkerIcon(icon: null | string | undefined): MarkerIcon {
  return MARKER_ICONS.find((name) => name === icon) ?? 'pin';
}

export function getFeatureType({
  icon,
  is_hazard,
  kind,
}: Pick<FeatureInput, 'icon' | 'is_hazard' | 'kind'>): FeatureType {
  if (kind === 'marker') {
    return getMarkerIcon(icon);
  }
  return is_hazard ? 'hazard_zone' : kind;
}

export function canDeleteFeature(
  member: Pick<Member, 'id' | 'role'>,
  feature: MapFeature,
): boolean {
  return member.id === feature.created_by || hasRole(member, 'dispatcher');
}
