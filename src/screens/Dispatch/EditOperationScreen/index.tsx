import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowLoader } from '@/components/templates/RowLoader';
import { useCommand } from '@/hooks/outbox/useCommand';
import type { ScreenProps } from '@/types/navigation';

import { DispatcherGate } from '../DispatcherGate';
import { EditForm } from '../EditForm';

export function EditOperationScreen({ route }: ScreenProps<'EditOperation'>): ReactElement {
  const { t } = useTranslation();
  const updateOperation = useCommand('updateOperation');
  const title = t('dispatch.editOperation');
  return (
    <DispatcherGate title={title}>
      <RowLoader collection="operations" id={route.params.operationId} title={title}>
        {(operation) => (
          <EditForm
            blockingError={operation.status === 'closed' ? t('errors.operation_closed') : undefined}
            key={operation.id}
            onSave={(patch) => updateOperation(operation, patch)}
            row={operation}
            title={title}
          />
        )}
      </RowLoader>
    </DispatcherGate>
  );
}
