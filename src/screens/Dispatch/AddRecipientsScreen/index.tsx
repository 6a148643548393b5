import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isOpenEngagement } from '@domain/engagements';
import type { Operation } from '@domain/operations';
import { RowLoader } from '@/components/templates/RowLoader';
import { useRecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useOperationEngagements } from '@/hooks/operations/useOperationRows';
import { useCommand } from '@/hooks/outbox/useCommand';
import type { ScreenProps } from '@/types/navigation';

import { DispatcherGate } from '../DispatcherGate';
import { RecipientStep } from '../RecipientStep';

function AddRecipientsForm({ operation }: { operation: Operation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const addRecipients = useCommand('addRecipients');
  const engagedMemberIds = useOperationEngagements(operation.id)
    .filter((engagement) => engagement.task_id === null && isOpenEngagement(engagement))
    .map(({ member_id }) => member_id);
  const selection = useRecipientSelection(engagedMemberIds);
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    navigation.goBack();
  });

  return (
    <RecipientStep
      blockingError={operation.status === 'closed' ? t('errors.operation_closed') : undefined}
      isSubmitting={isSubmitting}
      onSubmit={() => void submitOnce(() => addRecipients(operation, selection.recipients))}
      selection={selection}
      subtitle={operation.title}
      title={t('dispatch.addPeople')}
    />
  );
}

export function AddRecipientsScreen({ route }: ScreenProps<'AddRecipients'>): ReactElement {
  const { t } = useTranslation();
  const title = t('dispatch.addPeople');
  return (
    <DispatcherGate title={title}>
      <RowLoader collection="operations" id={route.params.operationId} title={title}>
        {(operation) => <AddRecipientsForm key={operation.id} operation={operation} />}
      </RowLoader>
    </DispatcherGate>
  );
}
