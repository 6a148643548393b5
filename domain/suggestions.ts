import { z } from 'zod';

import { etaFieldsSchema } from './eta';
import { idSchema, latitudeSchema, longitudeSchema, nullableTimestampSchema } from './fields';

export const suggestionSchema = etaFieldsSchema
  .pick({ eta_approx: true, eta_seconds: true })
  .extend({
    busy: z
      .boolean()
      .describe('True while the member has an accepted engagement or an unanswered task offer.'),
    from: z.enum(['position', 'station']).nullable(),
    member_id: idSchema,
    recorded_at: nullableTimestampSchema.describe(
      'When the position was recorded. Null unless `from` is `position`.',
    ),
  })
  .meta({
    id: 'Suggestion',
    description: "An on-duty member's travel time to a target. The ETA is null if `from` is.",
  });
export type Suggestion = z.output<typeof suggestionSchema>;

const degreesSchema = z.string().trim().min(1).transform(Number);

export const suggestionQuerySchema = z.object({
  lat: degreesSchema.pipe(latitudeSchema),
  lng: degreesSchema.pipe(longitudeSchema),
});
