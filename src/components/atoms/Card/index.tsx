import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Tone } from '@/assets/theme/colors';
import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { Touchable } from '@/components/atoms/Touchable';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  'aria-label'?: string;
  children: ReactNode;
  /** Makes the whole card a button, which must then contain no other control. */
  onPress?: () => void;
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
  /** Colors the border. */
  tone?: Tone;
};

export function Card({
  'aria-label': accessibleName,
  children,
  onPress,
  selected = false,
  style,
  tone,
}: Props): ReactElement {
  const { colors } = useAppearance();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.card, borderColor: colors[tone ?? 'line'] },
    selected && [styles.selected, { borderColor: colors.accentMark }],
    style,
  ];
  if (onPress) {
    return (
      // `aria-selected` is invalid on a button in browsers; `accessibilityState` reaches only phones.
      <Touchable
        accessibilityState={{ selected }}
        aria-label={accessibleName}
        onPress={onPress}
        style={cardStyle}
      >
        {children}
      </Touchable>
    );
  }
  return (
    <View aria-label={accessibleName} role={accessibleName ? 'group' : undefined} style={cardStyle}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, borderWidth: 1, gap: SPACING.md, padding: SPACING.lg },
  selected: { borderWidth: 2, padding: SPACING.lg - 1 },
});
