import type { ReactElement } from 'react';
import { Platform, StyleSheet, Text, type TextProps } from 'react-native';

import type { ForegroundColor } from '@/assets/theme/colors';
import { MAX_FONT_SCALE, TYPOGRAPHY } from '@/assets/theme/typography';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = TextProps & {
  align?: 'center' | 'right';
  color?: ForegroundColor;
  variant?: keyof typeof TYPOGRAPHY;
};

export function AppText({
  align,
  color = 'text',
  style,
  variant = 'body',
  ...textProps
}: Props): ReactElement {
  const { colors } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[styles.text, TYPOGRAPHY[variant], { color: colors[color], textAlign: align }, style]}
    />
  );
}

const styles = StyleSheet.create({
  // Text wraps instead of overflowing its row. Phones break an overlong word by default.
  text: { flexShrink: 1, ...Platform.select({ web: { overflowWrap: 'anywhere' } }) },
});
