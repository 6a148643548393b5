import type { ViewStyle } from 'react-native';

import type { ForegroundColor, ThemeColors } from '@/assets/theme/colors';

/** `surface` is opaque, for a button that floats over the map. */
export type ButtonVariant =
  'danger' | 'dangerOutline' | 'ghost' | 'primary' | 'secondary' | 'surface';

export const FOREGROUND_BY_VARIANT: Record<ButtonVariant, ForegroundColor> = {
  danger: 'onFill',
  dangerOutline: 'danger',
  ghost: 'accent',
  primary: 'onFill',
  secondary: 'text',
  surface: 'text',
};

export function getVariantStyle(variant: ButtonVariant, colors: ThemeColors): ViewStyle {
  const styleByVariant: Record<ButtonVariant, ViewStyle> = {
    danger: { backgroundColor: colors.dangerFill },
    dangerOutline: { borderColor: colors.danger, borderWidth: 1 },
    ghost: {},
    primary: { backgroundColor: colors.accentFill },
    secondary: { borderColor: colors.controlBorder, borderWidth: 1 },
    surface: { backgroundColor: colors.card, borderColor: colors.controlBorder, borderWidth: 1 },
  };
  return styleByVariant[variant];
}
