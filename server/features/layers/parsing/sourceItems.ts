import { MAX_LAYER_FEATURE_COUNT, type ImportIssue, type SkipCause } from '@domain/layers';
import { ApiError } from '@server/core/apiError';

/** One row or feature of a file, before its geometry is validated. */
export type SourceItem =
  { cause: SkipCause; row: number } | { geometry: unknown; label: string; row: number };

export interface SourceFile {
  items: SourceItem[];
  warnings?: ImportIssue[];
}

export function checkItemCount(itemCount: number): void {
  if (itemCount > MAX_LAYER_FEATURE_COUNT) {
    throw new ApiError(
      'layer_too_many_features',
      `body: expected at most ${MAX_LAYER_FEATURE_COUNT} features`,
      'body',
    );
  }
}

export function createMalformedError(expectedFormat: string): ApiError {
  return new ApiError('layer_malformed', `body: expected ${expectedFormat}`, 'body');
}

export function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ApiError(
      'layer_not_utf8',
      'body: expected UTF-8; in a spreadsheet, save the file as "CSV UTF-8"',
      'body',
    );
  }
}
