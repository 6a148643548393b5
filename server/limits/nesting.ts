import { ApiError } from '@server/core/apiError';

const MAX_NESTING_DEPTH = 16;

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== 'object' || value === null) {
    return false;
  }
  return maxDepth === 0 || Object.values(value).some((item) => exceedsDepth(item, maxDepth - 1));
}

/** Throws `invalid_input` for parsed JSON that could overflow the stack of code that walks it. */
export function checkNestingDepth(value: unknown): void {
  if (exceedsDepth(value, MAX_NESTING_DEPTH)) {
    throw new ApiError(
      'invalid_input',
      `body: nesting exceeds ${MAX_NESTING_DEPTH} levels`,
      'body',
    );
  }
}
