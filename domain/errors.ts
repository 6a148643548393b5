import { z } from 'zod';

/** Every error code of the API, with its HTTP status. The app translates the code. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  backup_request_cancelled: 409,
  email_taken: 409,
  engagement_closed: 409,
  forbidden: 403,
  id_taken: 409,
  internal_error: 500,
  invalid_input: 400,
  invalid_photo: 400,
  last_admin: 409,
  layer_duplicate_columns: 400,
  layer_empty: 400,
  layer_malformed: 400,
  layer_missing_columns: 400,
  layer_not_utf8: 400,
  layer_too_many_features: 413,
  layer_unsupported_crs: 400,
  layer_unsupported_format: 400,
  mail_unavailable: 503,
  member_inactive: 403,
  member_status_conflict: 409,
  member_unavailable: 409,
  not_found: 404,
  operation_closed: 409,
  payload_too_large: 413,
  rate_limited: 429,
  status_backward: 409,
  status_outdated: 409,
  storage_unavailable: 503,
  task_finished: 409,
  task_not_accepted: 409,
  task_not_declined: 409,
  task_reassigned: 409,
  tls_required: 403,
  unauthenticated: 401,
  unknown_organization_code: 400,
  wrong_credentials: 401,
  wrong_password: 400,
  wrong_sign_in_code: 401,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

const FINAL_REFUSAL_CODES = new Set<string>([
  'backup_request_cancelled',
  'engagement_closed',
  'operation_closed',
  'status_backward',
  'status_outdated',
  'task_finished',
  'task_reassigned',
] satisfies ErrorCode[]);

/** True if `code` names a state that a row never leaves, so that no retry can succeed. */
export function isFinalRefusal(code: string): boolean {
  return FINAL_REFUSAL_CODES.has(code);
}

export const errorBodySchema = z
  .object({
    error: z.object({
      code: z
        .enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[])
        .meta({ 'x-http-status': HTTP_STATUS_BY_ERROR_CODE }),
      field: z.string().optional().describe('The input that was refused.'),
      message: z.string(),
    }),
  })
  .meta({ id: 'ErrorBody' });
export type ErrorBody = z.output<typeof errorBodySchema>;
