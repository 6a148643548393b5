import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { useCodeRequestForm, type CodeRecipient } from '@/hooks/auth/useRecoveryForms';

import { EmailField } from '../EmailField';
import { ServerField } from '../ServerField';

type Props = {
  initialValues: Partial<CodeRecipient>;
  onRequested: (recipient: CodeRecipient) => void;
};

export function CodeRequestForm({ initialValues, onRequested }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, formError, isSubmitting, submitForm } = useCodeRequestForm(
    initialValues,
    onRequested,
  );
  return (
    <>
      <ServerField control={control} name="server" />
      <EmailField control={control} name="email" onSubmitEditing={submitForm} />
      {formError !== undefined && <Banner message={formError} tone="danger" />}
      <Button
        label={t('account.recovery.send')}
        loading={isSubmitting}
        onPress={submitForm}
        size="large"
      />
    </>
  );
}
