import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@domain/auth';
import { FormTextField } from '@/components/molecules/FormTextField';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing: () => void;
};

export function NewPasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      autoComplete="new-password"
      enterKeyHint="go"
      hint={`${t('auth.passwordHint', { minimum: MIN_PASSWORD_LENGTH })} ${t('account.password.hint')}`}
      label={t('account.password.new')}
      secureTextEntry
    />
  );
}
