import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useAccountDeletion } from '@/hooks/auth/useAccountDeletion';

type Props = { variant: 'dangerOutline' | 'ghost' };

export function DeleteAccountButton({ variant }: Props): ReactElement {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { errorMessage, isPending, submitWrite } = useAccountDeletion();

  return (
    <>
      <Button
        label={t('account.deletion.action')}
        onPress={() => setIsConfirming(true)}
        variant={variant}
      />
      <ConfirmSheet
        confirmLabel={t('account.deletion.confirm')}
        loading={isPending}
        message={t('account.deletion.message')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => void submitWrite(undefined, t('account.deletion.done'))}
        title={t('account.deletion.title')}
        visible={isConfirming}
      >
        {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
      </ConfirmSheet>
    </>
  );
}
