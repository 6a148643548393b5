import { z } from 'zod';

import { createTextSchema, latitudeSchema, longitudeSchema } from './fields';

export const INCIDENT_TYPES = ['fire', 'rescue', 'medical', 'hazmat', 'other'] as const;
/** 1 is the most urgent. */
export const PRIORITIES = [1, 2, 3] as const;
const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;

export type IncidentType = (typeof INCIDENT_TYPES)[number];
export type Priority = (typeof PRIORITIES)[number];

/** The fields that operations and tasks have in common. */
export interface IncidentDetails {
  address: null | string;
  priority: Priority;
  target_lat: number;
  target_lng: number;
  title: string;
  type: IncidentType;
}

const addressSchema = createTextSchema(0, 200);

export const incidentDetailsSchema = z.object({
  address: addressSchema.nullish().overwrite((address) => (address === '' ? null : address)),
  priority: z.literal(PRIORITIES),
  target_lat: latitudeSchema,
  target_lng: longitudeSchema,
  title: createTextSchema(MIN_TITLE_LENGTH, MAX_TITLE_LENGTH),
  type: z.enum(INCIDENT_TYPES),
});
