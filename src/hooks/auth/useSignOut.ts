import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDeleteOfflineAreas } from '@/hooks/offlineMaps/useDeleteOfflineAreas';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { showToast } from '@/hooks/toasts/showToast';

export function useSignOut(): { isSigningOut: boolean; signOut: () => void } {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const deleteOfflineAreas = useDeleteOfflineAreas();
  const { isPending, mutate } = useMutation({
    mutationFn: async () => {
      await sessions.signOut();
      await deleteOfflineAreas();
    },
    onError: () => showToast({ message: t('errors.device_storage'), tone: 'danger' }),
  });
  return { isSigningOut: isPending, signOut: () => mutate() };
}
