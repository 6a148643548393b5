import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/molecules/FormTextField';

type Props<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
  onSubmitEditing?: () => void;
};

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      inputMode="email"
      label={t('auth.email')}
      textContentType="username"
    />
  );
}
