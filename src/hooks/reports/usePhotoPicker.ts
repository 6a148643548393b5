import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PHOTOS_PER_REPORT } from '@domain/reports';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { PhotoError, type PhotoOrigin } from '@/platform/photos';
import { runCommand } from '@/runtime/commands';

import { useReportDraft } from './useReportDraft';

export interface PhotoPicker {
  addPhotos: (origin: PhotoOrigin) => Promise<void>;
  /** Why the last call left a photo out. */
  errorMessage: string | undefined;
  origins: PhotoOrigin[];
  /** Set while the system picker is open or its photos are being resized. */
  pendingOrigin: null | PhotoOrigin;
}

/** Adds photos to the report draft. */
export function usePhotoPicker(): PhotoPicker {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { updateDraft } = useReportDraft();
  // Two taps can arrive before the render that disables the button.
  const isLocked = useRef(false);
  const [pendingOrigin, setPendingOrigin] = useState<null | PhotoOrigin>(null);
  const [errorMessage, setErrorMessage] = useState<string>();

  async function addPhotos(origin: PhotoOrigin): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setPendingOrigin(origin);
    setErrorMessage(undefined);
    // Not awaited: a browser opens its picker only during the tap.
    void updateDraft();
    await runCommand(runtime, 'addDraftPhotos', origin).catch((error: unknown) => {
      setErrorMessage(
        error instanceof PhotoError
          ? t(`reports.photos.errors.${error.code}`, { maxCount: MAX_PHOTOS_PER_REPORT })
          : t('errors.device_storage'),
      );
    });
    isLocked.current = false;
    setPendingOrigin(null);
  }

  const origins: PhotoOrigin[] = runtime.platform.photos.hasCamera
    ? ['camera', 'library']
    : ['library'];
  return { addPhotos, errorMessage, origins, pendingOrigin };
}
