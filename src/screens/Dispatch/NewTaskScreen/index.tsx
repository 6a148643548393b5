import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowLoader } from '@/components/templates/RowLoader';
import type { ScreenProps } from '@/types/navigation';

import { getIncidentFormValues, parseTargetParams } from '../formValues';
import { NewTaskForm } from './NewTaskForm';

export function NewTaskScreen({ route: { params } }: ScreenProps<'NewTask'>): ReactElement {
  const { t } = useTranslation();
  const target = parseTargetParams(params);

  if (params?.operationId === undefined) {
    return <NewTaskForm initialValues={{ ...target }} />;
  }
  return (
    <RowLoader collection="operations" id={params.operationId} title={t('dispatch.newTask')}>
      {(operation) => (
        <NewTaskForm
          initialValues={{
            ...getIncidentFormValues(operation),
            ...(target && { ...target, address: '' }),
            operation_id: operation.id,
            title: '',
          }}
          key={operation.id}
        />
      )}
    </RowLoader>
  );
}
