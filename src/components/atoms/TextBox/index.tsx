import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/assets/theme/metrics';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/assets/theme/typography';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = Omit<TextInputProps, 'style'> & {
  /** A multiline input starts at one line and grows with its text. */
  autoGrow?: boolean;
  invalid?: boolean;
  leading?: ReactNode;
  ref?: Ref<TextInput>;
  trailing?: ReactNode;
};

/** A themed input without a visible label. */
export function TextBox({
  autoGrow = false,
  invalid = false,
  leading,
  onBlur,
  onFocus,
  trailing,
  ...inputProps
}: Props): ReactElement {
  const { colors, colorScheme } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors.controlBorder;
  const borderColor = invalid ? colors.danger : validBorderColor;
  return (
    <View
      style={[
        styles.box,
        { backgroundColor: colors.card, borderColor, outlineColor: borderColor },
        isFocused && styles.focused,
      ]}
    >
      {leading ? <View style={styles.leading}>{leading}</View> : null}
      <TextInput
        {...inputProps}
        aria-invalid={invalid}
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        placeholderTextColor={colors.mutedText}
        style={[
          styles.input,
          inputProps.multiline && (autoGrow ? styles.autoGrow : styles.multiline),
          { color: colors.text },
        ]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // Phones grow a multiline input by default.
  autoGrow: {
    maxHeight: 124,
    paddingVertical: 14,
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  box: { alignItems: 'center', borderRadius: RADIUS.control, borderWidth: 1, flexDirection: 'row' },
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
  input: {
    flex: 1,
    fontFamily: TYPOGRAPHY.bodyLarge.fontFamily,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: 0,
    // The box draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
    padding: SPACING.md,
  },
  leading: { paddingLeft: SPACING.md },
  multiline: { minHeight: 112, textAlignVertical: 'top' },
});
