import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { FieldError } from '@/components/atoms/FieldError';
import { ChipGroup, type ChipOption, type ChipValue } from '@/components/molecules/ChipGroup';

type Props<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  label: string;
  name: FieldPath<Values>;
  options: readonly ChipOption<ChipValue>[];
};

export function FormChipGroup<Values extends FieldValues, Output>({
  control,
  label,
  name,
  options,
}: Props<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <View style={styles.field}>
      <AppText color="mutedText" variant="label">
        {label}
      </AppText>
      <ChipGroup<ChipValue>
        label={label}
        onChange={field.onChange}
        options={options}
        value={field.value}
      />
      <FieldError message={fieldState.error?.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
});
