import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { RowBatch } from '@domain/sync';
import type { ApiClient } from '@/data/apiClient';
import { displayToast } from '@/hooks/toasts/displayToast';

import { useApiMutation } from './useApiMutation';

export interface OnlineWrite<Input> {
  errorMessage: string | undefined;
  isPending: boolean;
  /** Resolves true once the server has stored the write. A call during another is ignored. */
  submitWrite: (input: Input, successMessage: string) => Promise<boolean>;
}

/** `useApiMutation` with a toast on success and a translated message on failure. */
export function useOnlineWrite<Input = undefined>(
  sendWrite: (api: ApiClient, input: Input) => Promise<RowBatch>,
): OnlineWrite<Input> {
  const { t } = useTranslation();
  const { error, isPending, mutateAsync } = useApiMutation(sendWrite);
  // Two taps can arrive before the render that disables the button.
  const isLocked = useRef(false);

  async function submitWrite(input: Input, successMessage: string): Promise<boolean> {
    if (isLocked.current) {
      return false;
    }
    isLocked.current = true;
    const isStored = await mutateAsync(input).then(
      () => true,
      () => false,
    );
    isLocked.current = false;
    if (isStored) {
      displayToast({ message: successMessage, tone: 'success' });
    }
    return isStored;
  }

  return { errorMessage: error ? t(`errors.${error.code}`) : undefined, isPending, submitWrite };
}
