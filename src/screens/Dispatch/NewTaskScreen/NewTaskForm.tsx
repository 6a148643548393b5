import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { useOfferTasks } from '@/hooks/dispatch/useOfferTasks';
import { useRecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';

import { DetailsStep } from '../DetailsStep';
import { DispatcherGate } from '../DispatcherGate';
import { taskFormSchema, type TaskFormValues } from '../formValues';
import { IncidentFields } from '../IncidentFields';
import { RecipientStep } from '../RecipientStep';
import { OperationField } from './OperationField';

type Props = { initialValues: Partial<TaskFormValues> };

export function NewTaskForm({ initialValues }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const offerTasks = useOfferTasks();
  const form = useZodForm(taskFormSchema, {
    address: '',
    description: '',
    operation_id: null,
    title: '',
    ...initialValues,
  });
  const operation = useRow('operations', useWatch({ control: form.control, name: 'operation_id' }));
  const selection = useRecipientSelection();
  const [details, setDetails] = useState<null | TaskFormValues>(null);
  const guard = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
    details
      ? () => {
          setDetails(null);
        }
      : undefined,
  );
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    guard.allowExit();
    navigation.goBack();
  });
  const stepProps = {
    blockingError: operation?.status === 'closed' ? t('errors.operation_closed') : undefined,
    isSubmitting,
    title: t('dispatch.newTask'),
  };

  return (
    <FormProvider {...form}>
      <DispatcherGate title={stepProps.title}>
        {details ? (
          <RecipientStep
            {...stepProps}
            onSubmit={() => void submitOnce(() => offerTasks(details, selection.selectedMemberIds))}
            selection={selection}
            subtitle={details.title}
          />
        ) : (
          <DetailsStep
            {...stepProps}
            onSubmit={form.handleSubmit((values) => {
              setDetails(values);
            })}
            submitLabel={t('dispatch.choosePeople')}
          >
            <OperationField selected={operation} />
            <IncidentFields hasDescription />
          </DetailsStep>
        )}
      </DispatcherGate>
      <DiscardSheet guard={guard} />
    </FormProvider>
  );
}
