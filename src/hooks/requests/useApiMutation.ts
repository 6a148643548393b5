import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { RowBatch } from '@domain/sync';
import type { ApiClient } from '@/data/apiClient';
import type { RequestError } from '@/data/requestError';
import { cacheActions } from '@/store/slices/cache';

import { useRuntime } from '../runtime/useRuntime';

export type ApiMutation<Input> = UseMutationResult<unknown, RequestError, Input>;

/** A write that is never queued, such as administration. Offline it fails with `no_connection`. */
export function useApiMutation<Input>(
  sendWrite: (api: ApiClient, input: Input) => Promise<RowBatch>,
): ApiMutation<Input> {
  const { sessions, store } = useRuntime();
  return useMutation({
    mutationFn: async (input) => {
      store.dispatch(
        cacheActions.replyRowsReceived(await sendWrite(sessions.getSession().api, input)),
      );
    },
  });
}
