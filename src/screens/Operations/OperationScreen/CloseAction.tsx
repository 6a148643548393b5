import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operation } from '@domain/operations';
import { isFinalStatus } from '@domain/tasks';
import { truncateLabel } from '@domain/text';
import { useOperationTasks } from '@/hooks/operations/useOperationRows';
import { useCommand } from '@/hooks/outbox/useCommand';

import { CloseWarnings } from './CloseWarnings';
import { ConfirmedAction } from './ConfirmedAction';

type Props = { operation: Operation };

export function CloseAction({ operation }: Props): ReactElement {
  const { t } = useTranslation();
  const closeOperation = useCommand('closeOperation');
  const unfinishedCount = useOperationTasks(operation.id).filter(
    ({ status }) => !isFinalStatus(status),
  ).length;

  return (
    <ConfirmedAction
      label={t('operations.close.action')}
      message={`${t('operations.close.tasks', { count: unfinishedCount })} ${t('operations.close.message')}`}
      onConfirm={() => closeOperation(operation)}
      title={t('operations.close.title', { title: truncateLabel(operation.title) })}
    >
      <CloseWarnings operationId={operation.id} />
    </ConfirmedAction>
  );
}
