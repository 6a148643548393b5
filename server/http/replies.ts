import type { z } from 'zod';

import type { Created } from '@server/core/rowWrites';

/** Zod's base type, because comparing each schema with `z.ZodType` slows the type check. */
export type ReplySchema = z.core.$ZodType;

/** A route's success replies. They type its handler and describe the API; no reply is parsed. */
export interface Replies {
  200?: ReplySchema;
  /** The handler wraps this one in `Created`. */
  201?: ReplySchema;
  /** A 200 that the handler writes to the response itself: JSON, or a file of one of `mediaTypes`. */
  raw?: { jsonSchema?: ReplySchema; mediaTypes?: string[] };
}

type ReplyValue<Declared extends Replies> =
  | (200 extends keyof Declared ? z.output<Declared[200]> : never)
  | (201 extends keyof Declared ? Created<z.output<Declared[201]>> : never)
  | ('raw' extends keyof Declared ? undefined : never);

export type HandlerResult<Declared extends Replies> =
  Promise<ReplyValue<Declared>> | ReplyValue<Declared>;
