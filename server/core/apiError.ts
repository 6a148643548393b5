import type { z } from 'zod';

import type { ErrorCode } from '@domain/errors';

/** A refusal that the caller can act on. Throwing it inside a write undoes that write. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }
}

/** Returns the parsed input, or throws `invalid_input` naming the first offending field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const path = issue?.path.map(String) ?? [];
  const location = path.length > 0 ? path.join('.') : 'body';
  throw new ApiError(
    'invalid_input',
    `${location}: ${issue?.message ?? 'Invalid input'}`,
    path[0] ?? 'body',
  );
}
