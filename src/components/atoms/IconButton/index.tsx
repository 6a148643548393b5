import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/assets/theme/metrics';
import {
  FOREGROUND_BY_VARIANT,
  getVariantStyle,
  type ButtonVariant,
} from '@/components/atoms/Button/variants';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  disabled?: boolean;
  icon: LucideIcon;
  /** The accessible name. It is not displayed. */
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  variant?: ButtonVariant;
};

export function IconButton({
  disabled,
  icon,
  label,
  onPress,
  style,
  variant = 'ghost',
}: Props): ReactElement {
  const { colors } = useAppearance();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, getVariantStyle(variant, colors), style]}
    >
      <Icon
        color={variant === 'ghost' ? 'text' : FOREGROUND_BY_VARIANT[variant]}
        icon={icon}
        size="large"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: RADIUS.control, justifyContent: 'center' },
});
