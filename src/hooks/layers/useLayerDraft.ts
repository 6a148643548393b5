import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_LAYER_FILE_BYTES, type LayerPreview } from '@domain/layers';
import { RequestError } from '@/data/requestError';
import { previewLayer, type LayerFile } from '@/data/services/layers';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import type { Runtime } from '@/runtime/types';

export interface LayerDraft {
  file: LayerFile;
  preview: LayerPreview;
}

interface LayerDraftState {
  discardDraft: () => void;
  draft: LayerDraft | null;
  errorMessage: null | string;
  isLoading: boolean;
  pickFile: () => Promise<void>;
}

async function createDraft({ platform, sessions }: Runtime): Promise<LayerDraft | null> {
  const pickedFile = await platform.files.pickFile();
  if (pickedFile === null) {
    return null;
  }
  if ((pickedFile.sizeBytes ?? 0) > MAX_LAYER_FILE_BYTES) {
    throw new RequestError('payload_too_large');
  }
  const file = {
    bytes: await pickedFile.readBytes(),
    fileName: pickedFile.name,
    layerId: platform.device.createUuid(),
  };
  return { file, preview: await previewLayer(sessions.getSession().api, file) };
}

/** Picks a map file and has the server preview it, storing nothing. */
export function useLayerDraft(): LayerDraftState {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const [draft, setDraft] = useState<LayerDraft | null>(null);
  const [errorMessage, setErrorMessage] = useState<null | string>(null);
  const [isLoading, setIsLoading] = useState(false);
  // Two taps can arrive before the render that disables the button.
  const isLocked = useRef(false);

  function describeError(error: unknown): string {
    if (!(error instanceof RequestError)) {
      return t('layers.unreadable');
    }
    return error.code === 'payload_too_large' ? t('layers.tooLarge') : t(`errors.${error.code}`);
  }

  async function pickFile(): Promise<void> {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setErrorMessage(null);
    setIsLoading(true);
    await createDraft(runtime).then(setDraft, (error: unknown) =>
      setErrorMessage(describeError(error)),
    );
    setIsLoading(false);
    isLocked.current = false;
  }

  return { discardDraft: () => setDraft(null), draft, errorMessage, isLoading, pickFile };
}
