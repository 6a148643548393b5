import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { MAIN_ACTION_HEIGHT, RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useAppearance } from '@/hooks/theme/useAppearance';

import { FOREGROUND_BY_VARIANT, getVariantStyle, type ButtonVariant } from './variants';

type Props = {
  /** Replaces `label` as the accessible name where several buttons share a label. */
  'aria-label'?: string;
  disabled?: boolean;
  icon?: LucideIcon;
  label: string;
  loading?: boolean;
  onPress: () => void;
  size?: 'large' | 'regular';
  style?: StyleProp<ViewStyle>;
  variant?: ButtonVariant;
};

export function Button({
  'aria-label': accessibleName,
  disabled = false,
  icon,
  label,
  loading = false,
  onPress,
  size = 'regular',
  style,
  variant = 'primary',
}: Props): ReactElement {
  const { colors } = useAppearance();
  const foreground = FOREGROUND_BY_VARIANT[variant];
  return (
    <Touchable
      aria-busy={loading}
      aria-label={accessibleName}
      disabled={disabled || loading}
      onPress={onPress}
      style={[styles.button, styles[size], getVariantStyle(variant, colors), style]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!loading && icon && <Icon color={foreground} icon={icon} />}
      <AppText
        align="center"
        color={foreground}
        variant={size === 'large' ? 'subheading' : 'label'}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  large: { borderRadius: RADIUS.card, minHeight: MAIN_ACTION_HEIGHT },
  regular: { borderRadius: RADIUS.control },
});
