import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_CODES_PER_HOUR, SIGN_IN_CODE_LENGTH } from '@domain/auth';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { FormTextField } from '@/components/molecules/FormTextField';
import { NewPasswordField } from '@/components/molecules/NewPasswordField';
import { useCodeSignInForm, type CodeRecipient } from '@/hooks/auth/useRecoveryForms';

type Props = { recipient: CodeRecipient };

export function CodeSignInForm({ recipient }: Props): ReactElement {
  const { t } = useTranslation();
  const { control, formError, isSubmitting, submitForm } = useCodeSignInForm(recipient);
  return (
    <>
      <FormTextField
        autoComplete="one-time-code"
        control={control}
        hint={t('account.recovery.codeHint', {
          length: SIGN_IN_CODE_LENGTH,
          limit: MAX_CODES_PER_HOUR,
        })}
        inputMode="numeric"
        label={t('account.recovery.code')}
        name="code"
      />
      <NewPasswordField control={control} name="new_password" onSubmitEditing={submitForm} />
      {formError !== undefined && <Banner message={formError} tone="danger" />}
      <Button
        label={t('account.recovery.submit')}
        loading={isSubmitting}
        onPress={submitForm}
        size="large"
      />
    </>
  );
}
