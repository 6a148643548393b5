import type { z } from 'zod';

import type { Created } from '@server/core/rowWrites';

/** A route's success replies. They type its handler and describe the API; no reply is parsed. */
export interface Replies {
  200?: z.ZodType;
  /** The handler wraps this one in `Created`. */
  201?: z.ZodType;
  /** A 200 that the handler writes to the response itself: JSON, or a file of one of `mediaTypes`. */
  raw?: { jsonSchema?: z.ZodType; mediaTypes?: string[] };
}

type ReplyValue<Declared extends Replies> =
  | (200 extends keyof Declared ? z.output<Declared[200]> : never)
  | (201 extends keyof Declared ? Created<z.output<Declared[201]>> : never)
  | ('raw' extends keyof Declared ? undefined : never);

export type HandlerResult<Declared extends Replies> =
  Promise<ReplyValue<Declared>> | ReplyValue<Declared>;
