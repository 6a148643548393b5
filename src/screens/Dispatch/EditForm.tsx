import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { incidentDetailsSchema } from '@domain/incidents';
import type { Operation } from '@domain/operations';
import { taskPatchSchema, type Task, type TaskPatch } from '@domain/tasks';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { useSubmitOnce } from '@/hooks/dispatch/useSubmitOnce';
import { pickChangedFields } from '@/hooks/forms/changedFields';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

import { DetailsStep } from './DetailsStep';
import { getIncidentFormValues } from './formValues';
import { IncidentFields } from './IncidentFields';

type Props = {
  blockingError?: string;
  /** Receives the changed fields only. */
  onSave: (patch: TaskPatch) => Promise<boolean>;
  row: Operation | Task;
  title: string;
};

const editFormSchema = incidentDetailsSchema.extend({
  description: taskPatchSchema.shape.description,
});

export function EditForm({ blockingError, onSave, row, title }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [initialRow] = useState(row);
  const isTask = 'description' in row;
  const form = useZodForm(editFormSchema, {
    ...getIncidentFormValues(row),
    ...(isTask && { description: row.description ?? '' }),
  });
  const guard = useDiscardGuard(form.formState.isDirty);
  const { isSubmitting, submitOnce } = useSubmitOnce(() => {
    guard.allowExit();
    navigation.goBack();
  });

  async function saveChanges(values: z.output<typeof editFormSchema>): Promise<boolean> {
    const patch = pickChangedFields(initialRow, values);
    // A coordinate is only meaningful together with its pair.
    if ('target_lat' in patch || 'target_lng' in patch) {
      patch.target_lat = values.target_lat;
      patch.target_lng = values.target_lng;
    }
    return Object.keys(patch).length === 0 || (await onSave(patch));
  }

  return (
    <FormProvider {...form}>
      <DetailsStep
        blockingError={blockingError}
        isSubmitting={isSubmitting}
        onSubmit={form.handleSubmit((values) => submitOnce(() => saveChanges(values)))}
        submitLabel={t('common.save')}
        title={title}
      >
        <IncidentFields hasDescription={isTask} />
      </DetailsStep>
      <DiscardSheet guard={guard} />
    </FormProvider>
  );
}
