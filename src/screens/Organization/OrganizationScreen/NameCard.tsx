import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { organizationNameSchema } from '@domain/organizations';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { Banner } from '@/components/molecules/Banner';
import { DiscardSheet } from '@/components/molecules/DiscardSheet';
import { FormTextField } from '@/components/molecules/FormTextField';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useZodForm } from '@/hooks/forms/useZodForm';
import { useOrganizationUpdate } from '@/hooks/organization/useOrganizationWrites';

type Props = { name: string };

const nameFormSchema = z.object({ name: organizationNameSchema });

export function NameCard({ name }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset } = useZodForm(nameFormSchema, { name });
  const { errorMessage, isPending, submitWrite } = useOrganizationUpdate();
  const guard = useDiscardGuard(formState.isDirty);
  const saveName = handleSubmit(async (patch) => {
    if (await submitWrite(patch, t('organization.saved'))) {
      reset(patch);
    }
  });

  return (
    <Card>
      <FormTextField
        autoCapitalize="words"
        control={control}
        label={t('organization.name')}
        name="name"
        onSubmitEditing={() => void saveName()}
      />
      {errorMessage !== undefined && <Banner message={errorMessage} tone="danger" />}
      {formState.isDirty && (
        <Button label={t('common.save')} loading={isPending} onPress={() => void saveName()} />
      )}
      <DiscardSheet guard={guard} />
    </Card>
  );
}
