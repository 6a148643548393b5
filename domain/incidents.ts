import { z } from 'zod';

import { createTextSchema, latitudeSchema, longitudeSchema } from './fields';

export const INCIDENT_TYPES = ['fire', 'rescue', 'medical', 'hazmat', 'other'] as const;
export const PRIORITIES = [1, 2, 3] as const;
const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;

export type IncidentType = (typeof INCIDENT_TYPES)[number];
export type Priority = (typeof PRIORITIES)[number];

const addressSchema = createTextSchema(0, 200);

/** The fields that operations and tasks have in common. */
export const incidentDetailsSchema = z.object({
  address: addressSchema.nullish().overwrite((address) => (address === '' ? null : address)),
  priority: z.literal(PRIORITIES).meta({ id: 'Priority', description: '1 is the most urgent.' }),
  target_lat: latitudeSchema,
  target_lng: longitudeSchema,
  title: createTextSchema(MIN_TITLE_LENGTH, MAX_TITLE_LENGTH),
  type: z.enum(INCIDENT_TYPES).meta({ id: 'IncidentType' }),
});

export const storedIncidentDetailsSchema = incidentDetailsSchema.extend({
  address: z.string().nullable(),
  title: z.string(),
});
export type IncidentDetails = z.output<typeof storedIncidentDetailsSchema>;
