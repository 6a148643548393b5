import type { ReactElement } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type Role,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { MIN_TOUCH_SIZE } from '@/assets/theme/metrics';

type Props = Omit<PressableProps, 'style'> & {
  style?: StyleProp<ViewStyle>;
};

const TOGGLE_ROLES = new Set<Role>(['checkbox', 'radio', 'switch']);

/**
 * The base of every control: minimum touch size, and pressed and disabled feedback.
 * The platform draws the keyboard focus ring.
 */
export function Touchable({
  disabled,
  onPress,
  role = 'button',
  style,
  ...pressableProps
}: Props): ReactElement {
  const isToggle = TOGGLE_ROLES.has(role);

  // react-native-web handles the Space key only for buttons.
  function pressOnSpace(event: GestureResponderEvent & { key?: string }): void {
    if (event.key === ' ' && !disabled) {
      event.preventDefault();
      onPress?.(event);
    }
  }

  return (
    <Pressable
      {...pressableProps}
      {...(isToggle && { onKeyDown: pressOnSpace })}
      disabled={disabled}
      onPress={onPress}
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.5 },
  pressed: { opacity: 0.7 },
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
});
