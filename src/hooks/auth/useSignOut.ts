import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '@/hooks/runtime/useRuntime';
import { displayToast } from '@/hooks/toasts/displayToast';

export function useSignOut(): { isSigningOut: boolean; signOut: () => void } {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const { isPending, mutate } = useMutation({
    mutationFn: () => sessions.signOut(),
    onError: () => displayToast({ message: t('errors.device_storage'), tone: 'danger' }),
  });
  return { isSigningOut: isPending, signOut: () => mutate() };
}
