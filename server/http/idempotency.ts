import type { Request } from 'express';

import { ApiError } from '@server/core/apiError';
import type { MemberWriteContext } from '@server/core/context';
import { Created } from '@server/core/rowWrites';
import { runAsSystem } from '@server/core/transactions';

const MAX_KEY_LENGTH = 200;

/** Includes the method and path, so that a key reused on another route is a different request. */
export function getIdempotencyKey(request: Request): null | string {
  const header = request.headers['idempotency-key'];
  if (typeof header !== 'string' || header === '') {
    return null;
  }
  if (header.length > MAX_KEY_LENGTH) {
    throw new ApiError(
      'invalid_input',
      `Idempotency-Key exceeds ${MAX_KEY_LENGTH} characters`,
      'Idempotency-Key',
    );
  }
  return `${request.method} ${request.path} ${header}`;
}

/** Runs `work` once per key. A repeat gets the first result, without its `Created` marker. */
export function runIdempotently<Result>(
  context: MemberWriteContext,
  requestKey: null | string,
  work: (context: MemberWriteContext) => Result,
): Result {
  if (requestKey === null) {
    return work(context);
  }
  const { caller, db, now, orgId } = context;
  const storedJson = db.queryValue<string>(
    'SELECT result_json FROM idempotency_keys WHERE member_id = ? AND request_key = ?',
    caller.id,
    requestKey,
  );
  if (storedJson !== undefined) {
    return JSON.parse(storedJson) as Result;
  }
  const result = work(context);
  const resultJson = JSON.stringify((result instanceof Created ? result.row : result) ?? null);
  // As the system, because `work` may have deactivated the caller.
  runAsSystem(context, () =>
    db.execute(
      `INSERT INTO main.idempotency_keys (org_id, member_id, request_key, result_json, created_at)
       VALUES (@orgId, @memberId, @requestKey, @resultJson, @now)`,
      { memberId: caller.id, now, orgId, requestKey, resultJson },
    ),
  );
  return result;
}
