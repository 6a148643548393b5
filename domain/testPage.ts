import { z } from 'zod';

const MAX_DELAY_SECONDS = 60;

export const TEST_PAGE_TOPIC = 'test-page';

export const testPageRequestSchema = z.object({
  delay_seconds: z.int().min(0).max(MAX_DELAY_SECONDS).default(0),
});
export type TestPageRequest = z.output<typeof testPageRequestSchema>;
