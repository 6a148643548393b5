import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/runtime/useRuntime';
import { displayToast } from '@/hooks/toasts/displayToast';
import { selectCurrentMember } from '@/store/selectors/rows';

/** Reads the member's status again. A changed status shows itself, so only the other outcomes get a toast. */
export function useAccountRefresh(): { isRefreshing: boolean; refreshAccount: () => void } {
  const { t } = useTranslation();
  const { sessions, store } = useRuntime();
  const { isPending, mutate } = useMutation({
    mutationFn: async () => {
      const previousStatus = selectCurrentMember(store.getState())?.status;
      const isSynced = await sessions.getSession().synchronizer.requestSync();
      if (!isSynced && sessions.findSession()) {
        displayToast({ message: t('errors.no_connection'), tone: 'danger' });
      } else if (isSynced && selectCurrentMember(store.getState())?.status === previousStatus) {
        displayToast({ message: t('auth.waiting.unchanged'), tone: 'accent' });
      }
    },
  });
  return { isRefreshing: isPending, refreshAccount: () => mutate() };
}
