import { useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getTarget } from '@domain/geo';
import { Button } from '@/components/atoms/Button';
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
import { AssigneeField } from './AssigneeField';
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
    priority: 2,
    title: '',
    type: 'other',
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
  const count = selection.selectedMemberIds.size;
  const sendTasks = (values: TaskFormValues): Promise<void> =>
    submitOnce(() => offerTasks(values, selection.selectedMemberIds));
  const openPicker = form.handleSubmit((values) => {
    setDetails(values);
  });

  return (
    <FormProvider {...form}>
      <DispatcherGate title={stepProps.title}>
        {details ? (
          <RecipientStep
            {...stepProps}
            onSubmit={() => void sendTasks(details)}
            selection={selection}
            subtitle={details.title}
            target={getTarget(details)}
          />
        ) : (
          <DetailsStep
            {...stepProps}
            onSubmit={count > 0 ? form.handleSubmit(sendTasks) : openPicker}
            secondaryAction={
              count > 0 && (
                <Button
                  label={t('dispatch.choosePeople')}
                  onPress={() => void openPicker()}
                  variant="secondary"
                />
              )
            }
            submitLabel={count > 0 ? t('dispatch.send', { count }) : t('dispatch.choosePeople')}
          >
            <IncidentFields hasDescription>
              <AssigneeField selection={selection} />
              <OperationField selected={operation} />
            </IncidentFields>
          </DetailsStep>
        )}
      </DispatcherGate>
      <DiscardSheet guard={guard} />
    </FormProvider>
  );
}
