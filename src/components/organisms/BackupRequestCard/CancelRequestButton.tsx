import { useState, useTransition, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import { Button } from '@/components/atoms/Button';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { request: BackupRequest };

export function CancelRequestButton({ request }: Props): ReactElement {
  const { t } = useTranslation();
  const cancelBackupRequest = useCommand('cancelBackupRequest');
  const [isConfirming, setIsConfirming] = useState(false);
  const [isSaving, startSaving] = useTransition();

  const confirmCancellation = (): void => {
    startSaving(async () => {
      await cancelBackupRequest(request);
      setIsConfirming(false);
    });
  };

  return (
    <>
      <Button
        label={t('backup.cancel.action')}
        onPress={() => setIsConfirming(true)}
        variant="secondary"
      />
      <ConfirmSheet
        cancelLabel={t('backup.cancel.dismiss')}
        confirmLabel={t('backup.cancel.action')}
        loading={isSaving}
        message={t('backup.cancel.message')}
        onClose={() => setIsConfirming(false)}
        onConfirm={confirmCancellation}
        title={t('backup.cancel.title')}
        visible={isConfirming}
      />
    </>
  );
}
