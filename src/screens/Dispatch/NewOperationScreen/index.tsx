import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { incidentDetailsSchema } from '@domain/incidents';
import { ConfirmSheet } from '@/components/molecules/ConfirmSheet';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { useRecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useCreateId } from '@/hooks/runtime/useCreateId';
import type { ScreenProps } from '@/types/navigation';

import { DetailsStep } from '../DetailsStep';
import { DispatcherGate } from '../DispatcherGate';
import { parseTargetParams, type IncidentFormValues } from '../formValues';
import { IncidentFields } from '../IncidentFields';
import { RecipientStep } from '../RecipientStep';

export function NewOperationScreen({ route }: ScreenProps<'NewOperation'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openOperation = useCommand('openOperation');
  const [operationId] = useState(useCreateId());
  const form = useZodForm(incidentDetailsSchema, {
    address: '',
    title: '',
    ...parseTargetParams(route.params),
  });
  const selection = useRecipientSelection();
  const [details, setDetails] = useState<IncidentFormValues | null>(null);
  const [isSkipPending, setIsSkipPending] = useState(false);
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
    navigation.replace('Operation', { operationId });
  });
  const title = t('dispatch.newOperation');

  function submitOperation(): void {
    setIsSkipPending(false);
    if (details) {
      void submitOnce(() =>
        openOperation({ ...details, ...selection.recipients, id: operationId }),
      );
    }
  }

  return (
    <FormProvider {...form}>
      <DispatcherGate title={title}>
        {details ? (
          <RecipientStep
            isSubmitting={isSubmitting}
            onSkip={() => {
              setIsSkipPending(true);
            }}
            onSubmit={submitOperation}
            selection={selection}
            subtitle={details.title}
            title={title}
          />
        ) : (
          <DetailsStep
            onSubmit={form.handleSubmit((values) => {
              setDetails(values);
            })}
            submitLabel={t('dispatch.choosePeople')}
            title={title}
          >
            <IncidentFields />
          </DetailsStep>
        )}
      </DispatcherGate>
      <ConfirmSheet
        confirmLabel={t('dispatch.skip.confirm')}
        confirmVariant="primary"
        message={t('dispatch.skip.message')}
        onClose={() => {
          setIsSkipPending(false);
        }}
        onConfirm={submitOperation}
        title={t('dispatch.skip.title')}
        visible={isSkipPending}
      />
      <DiscardSheet guard={guard} />
    </FormProvider>
  );
}
