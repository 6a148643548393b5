import type { ReactElement } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/molecules/FormTextField';
import { useServerField } from '@/hooks/auth/useServerField';

type Props<Values extends FieldValues> = { control: Control<Values>; name: FieldPath<Values> };

/** Renders nothing where the server's address is fixed. */
export function ServerField<Values extends FieldValues>(props: Props<Values>): null | ReactElement {
  const { t } = useTranslation();
  const { isEditable } = useServerField();
  if (!isEditable) {
    return null;
  }
  return (
    <FormTextField
      {...props}
      autoCapitalize="none"
      autoCorrect={false}
      hint={t('auth.server.hint')}
      inputMode="url"
      label={t('auth.server.label')}
    />
  );
}
