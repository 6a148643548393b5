import { z } from 'zod';

import { latitudeSchema, longitudeSchema, type Timestamp } from './fields';

/** An on-duty member's travel time to a target. The nullable fields are null without an origin. */
export interface Suggestion {
  /** True while the member has an accepted engagement or an unanswered task offer. */
  busy: boolean;
  eta_approx: boolean | null;
  eta_seconds: null | number;
  from: 'position' | 'station' | null;
  member_id: string;
  /** When the position was recorded. Null unless `from` is `position`. */
  recorded_at: null | Timestamp;
}

const degreesSchema = z.string().trim().min(1).transform(Number);

export const suggestionQuerySchema = z.object({
  lat: degreesSchema.pipe(latitudeSchema),
  lng: degreesSchema.pipe(longitudeSchema),
});
