import type { z } from 'zod';

import { incidentDetailsSchema, type IncidentDetails } from '@domain/incidents';
import { taskInputSchema } from '@domain/tasks';

export const taskFormSchema = taskInputSchema.omit({ assignee_id: true, id: true });

export type IncidentFormValues = z.output<typeof incidentDetailsSchema>;
export type TaskFormValues = z.output<typeof taskFormSchema>;

const targetSchema = incidentDetailsSchema.pick({ target_lat: true, target_lng: true });

function parseDegrees(text: string | undefined): number {
  return text?.trim() ? Number(text) : Number.NaN;
}

/** Returns undefined unless `lat` and `lng` are both valid coordinates. */
export function parseTargetParams(params?: {
  lat?: string;
  lng?: string;
}): undefined | z.output<typeof targetSchema> {
  return targetSchema.safeParse({
    target_lat: parseDegrees(params?.lat),
    target_lng: parseDegrees(params?.lng),
  }).data;
}

export function getIncidentFormValues({
  address,
  priority,
  target_lat,
  target_lng,
  title,
  type,
}: IncidentDetails): IncidentFormValues {
  return { address: address ?? '', priority, target_lat, target_lng, title, type };
}
