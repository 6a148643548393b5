import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { ColorDot } from '@/components/atoms/ColorDot';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  checked: boolean;
  disabled?: boolean;
  leading?: ReactNode;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  subtitle?: string;
  title: string;
  trailing?: ReactNode;
};

export function CheckRow({
  checked,
  disabled,
  leading,
  onPress,
  role = 'checkbox',
  subtitle,
  title,
  trailing,
}: Props): ReactElement {
  const { colors } = useAppearance();
  const indicatorColors = checked
    ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
    : { borderColor: colors.controlBorder };
  return (
    <Touchable
      accessibilityHint={subtitle}
      aria-checked={checked}
      aria-label={title}
      disabled={disabled}
      onPress={onPress}
      role={role}
      style={styles.row}
    >
      <View style={styles.content}>
        <ListRow leading={leading} subtitle={subtitle} title={title} trailing={trailing} />
      </View>
      <View style={[styles.indicator, styles[role], indicatorColors]}>
        {checked && role === 'checkbox' && <Icon color="onFill" icon={Check} />}
        {checked && role === 'radio' && <ColorDot color={colors.onFill} size={10} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: { borderRadius: 8 },
  content: { flex: 1 },
  indicator: {
    alignItems: 'center',
    borderWidth: 2,
    height: 26,
    justifyContent: 'center',
    width: 26,
  },
  radio: { borderRadius: RADIUS.pill },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    outlineOffset: SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
