import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { Button } from '@/components/atoms/Button';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { isReplacing: boolean; operation: Operation };

/** Asks first if the new roll call would replace the answers on screen. */
export function StartButton({ isReplacing, operation }: Props): ReactElement {
  const { t } = useTranslation();
  const startRollCall = useCommand('startRollCall');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { isSubmitting, submitOnce } = useSubmitOnce(() => setIsSheetVisible(false));
  const submitRollCall = (): void => void submitOnce(() => startRollCall(operation));

  return (
    <>
      <Button
        label={t(isReplacing ? 'rollCalls.restart.action' : 'rollCalls.start')}
        loading={isSubmitting}
        onPress={isReplacing ? () => setIsSheetVisible(true) : submitRollCall}
        size="large"
        variant={isReplacing ? 'secondary' : 'primary'}
      />
      <ConfirmSheet
        confirmLabel={t('rollCalls.start')}
        confirmVariant="primary"
        loading={isSubmitting}
        message={t('rollCalls.restart.message')}
        onClose={() => setIsSheetVisible(false)}
        onConfirm={submitRollCall}
        title={t('rollCalls.restart.title')}
        visible={isSheetVisible}
      />
    </>
  );
}
