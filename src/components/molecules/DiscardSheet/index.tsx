import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import type { ExitConfirmation } from '@/hooks/forms/useDiscardGuard';

type Props = { guard: ExitConfirmation };

export function DiscardSheet({ guard }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      cancelLabel={t('discard.cancel')}
      confirmLabel={t('discard.confirm')}
      message={t('discard.message')}
      onClose={guard.cancelExit}
      onConfirm={guard.confirmExit}
      title={t('discard.title')}
      visible={guard.isExitPending}
    />
  );
}
