import type { ComponentProps, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField } from '@/components/molecules/TextField';

type Props<Values extends FieldValues, Output> = Omit<
  ComponentProps<typeof TextField>,
  'error' | 'onBlur' | 'onChangeText' | 'ref' | 'value'
> & {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      error={fieldState.error?.message}
      onBlur={field.onBlur}
      onChangeText={field.onChange}
      ref={field.ref}
      value={field.value ?? ''}
    />
  );
}
