/** The shape of a refusal, for `toMatchObject`. */
export function buildErrorReply(status, code, field?) {
  return { body: { error: { code, ...(field && { field }) } }, status };
}
