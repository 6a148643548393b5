import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput, type TextInputProps } from 'react-native';

import { countCharacters } from '@domain/fields';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { FieldError } from '@/components/atoms/FieldError';
import { IconButton } from '@/components/atoms/IconButton';
import { TextBox } from '@/components/atoms/TextBox';

type Props = Omit<TextInputProps, 'style'> & {
  /** Shows a counter. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number;
  error?: string;
  hint?: string;
  label: string;
  ref?: Ref<TextInput>;
  value: string;
};

export function TextField({
  characterLimit,
  error,
  hint,
  label,
  secureTextEntry = false,
  ...inputProps
}: Props): ReactElement {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  const characterCount = countCharacters(inputProps.value);
  return (
    <View style={styles.field}>
      <View style={styles.labelRow}>
        <AppText color="mutedText" variant="label">
          {label}
        </AppText>
        {characterLimit !== undefined && (
          <AppText
            color={characterCount > characterLimit ? 'danger' : 'mutedText'}
            style={styles.counter}
            variant="caption"
          >{`${characterCount} / ${characterLimit}`}</AppText>
        )}
      </View>
      <TextBox
        accessibilityHint={error ?? hint}
        aria-label={label}
        autoCapitalize={secureTextEntry ? 'none' : 'sentences'}
        autoCorrect={!secureTextEntry}
        {...inputProps}
        invalid={Boolean(error)}
        secureTextEntry={secureTextEntry && !isRevealed}
        trailing={
          secureTextEntry && (
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={t(isRevealed ? 'common.hidePassword' : 'common.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
      <FieldError message={error} />
      {hint && !error ? (
        <AppText color="mutedText" variant="caption">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  counter: { flexShrink: 0 },
  field: { gap: SPACING.sm },
  labelRow: {
    alignItems: 'flex-end',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'space-between',
  },
});
