import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { truncateLabel } from '@domain/text';
import { Banner } from '@/components/molecules/Banner';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';

type Props = { onClose: () => void; operation: Operation };

export function EvacuationSheet({ onClose, operation }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const orderEvacuation = useCommand('orderEvacuation');
  const { id, title } = operation;
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    onClose();
    navigation.navigate('RollCall', { operationId: id });
  });

  return (
    <ConfirmSheet
      confirmLabel={t('alerts.evacuation.confirm')}
      loading={isSubmitting}
      message={t('alerts.evacuation.confirmMessage')}
      onClose={onClose}
      onConfirm={() => void submitOnce(() => orderEvacuation(operation))}
      title={t('alerts.evacuation.confirmTitle', { title: truncateLabel(title) })}
      visible
    >
      <Banner message={t('alerts.evacuation.body', { title })} shape="rounded" tone="danger" />
    </ConfirmSheet>
  );
}
