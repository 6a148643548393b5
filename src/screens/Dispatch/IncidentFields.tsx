import type { ReactElement, ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { INCIDENT_TYPES, MAX_TITLE_LENGTH, PRIORITIES } from '@domain/incidents';
import { MAX_DESCRIPTION_LENGTH } from '@domain/tasks';
import { FormChipGroup } from '@/components/molecules/FormChipGroup';
import { FormTextField } from '@/components/molecules/FormTextField';
import { APPEARANCE_BY_INCIDENT_TYPE } from '@/components/molecules/IncidentIcon';

import type { TaskFormValues } from './formValues';
import { TargetField } from './TargetField';
import { useShouldAutoFocus } from './useShouldAutoFocus';

type Props = {
  /** Shown right under the title and the target. */
  children?: ReactNode;
  hasDescription?: boolean;
};

/** The fields of an operation or a task. Requires a `FormProvider`. */
export function IncidentFields({ children, hasDescription = false }: Props): ReactElement {
  const { t } = useTranslation();
  const { control } = useFormContext<TaskFormValues>();
  const shouldAutoFocus = useShouldAutoFocus();
  const typeOptions = INCIDENT_TYPES.map((type) => ({
    icon: APPEARANCE_BY_INCIDENT_TYPE[type].icon,
    label: t(`labels.incidentType.${type}`),
    value: type,
  }));
  const priorityOptions = PRIORITIES.map((priority) => ({
    label: t(`dispatch.priorities.level${priority}`),
    value: priority,
  }));

  return (
    <>
      <FormTextField
        autoFocus={shouldAutoFocus}
        characterLimit={MAX_TITLE_LENGTH}
        control={control}
        label={t('dispatch.fields.title')}
        name="title"
      />
      <TargetField />
      {children}
      <FormChipGroup
        control={control}
        label={t('dispatch.fields.type')}
        name="type"
        options={typeOptions}
      />
      <FormChipGroup
        control={control}
        label={t('dispatch.fields.priority')}
        name="priority"
        options={priorityOptions}
      />
      <FormTextField control={control} label={t('dispatch.fields.address')} name="address" />
      {hasDescription && (
        <FormTextField
          characterLimit={MAX_DESCRIPTION_LENGTH}
          control={control}
          label={t('dispatch.fields.description')}
          multiline
          name="description"
        />
      )}
    </>
  );
}
