import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RequestError } from '@/data/requestError';
import { postTestPage } from '@/data/services/testPage';

import { useRuntime } from '../runtime/useRuntime';
import { displayToast } from '../toasts/displayToast';

interface TestPage {
  errorMessage: string | undefined;
  isPending: boolean;
  requestTestPage: (delaySeconds: number) => void;
}

export function useTestPage(): TestPage {
  const { t } = useTranslation();
  const { sessions } = useRuntime();
  const { error, isPending, mutate } = useMutation<unknown, RequestError, number>({
    mutationFn: (delay_seconds) => postTestPage(sessions.getSession().api, { delay_seconds }),
    onSuccess: (_reply, seconds) => {
      // Without a delay, the push itself is the confirmation.
      if (seconds > 0) {
        displayToast({ message: t('readiness.testPage.scheduled', { seconds }), tone: 'accent' });
      }
    },
  });
  return {
    errorMessage: error ? t(`errors.${error.code}`) : undefined,
    isPending,
    requestTestPage: mutate,
  };
}
