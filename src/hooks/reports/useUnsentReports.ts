import { shallowEqual } from 'react-redux';

import type { ReportInput } from '@domain/reports';
import type { FailureCode } from '@/data/requestError';
import { useUnsentItems } from '@/hooks/outbox/useUnsentItems';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { findPendingPhotoId } from '@/store/selectors/reports';

export interface RefusedReport {
  errorCode: FailureCode;
  input: ReportInput;
  itemId: string;
  /** The 1-based number of the photo that was refused, or null if the report itself was. */
  photoNumber: null | number;
}

export function useRefusedReports(): RefusedReport[] {
  return useUnsentItems()
    .filter(({ kind, state }) => kind === 'createReport' && state === 'refused')
    .map((item) => ({
      errorCode: item.error_code ?? 'internal_error',
      input: item.payload as ReportInput,
      itemId: item.id,
      photoNumber: findPendingPhotoId(item) === undefined ? null : item.uploaded_photo_count + 1,
    }));
}

/** Null unless one of `photoIds` is being uploaded. `fraction` is that photo's, from 0 to 1. */
export function usePhotoUpload(
  photoIds: readonly string[],
): { fraction: number; photoIndex: number } | null {
  return useStoreSelector(({ deviceStatus, outbox: { photoUpload } }) => {
    return photoUpload &&
      photoIds.includes(photoUpload.photoId) &&
      deviceStatus.connection !== 'offline'
      ? { fraction: photoUpload.fraction, photoIndex: photoIds.indexOf(photoUpload.photoId) }
      : null;
  }, shallowEqual);
}
