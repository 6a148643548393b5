import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { ColorDot } from '@/components/atoms/ColorDot';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useAppearance } from '@/hooks/theme/useAppearance';

export type ChipValue = null | number | string;

export interface ChipOption<Value extends ChipValue> {
  /** A color value, such as a team's. */
  dotColor?: string;
  icon?: LucideIcon;
  label: string;
  value: Value;
}

type Props<Value extends ChipValue> = {
  /** The group's accessible name. It is not displayed. */
  label: string;
  /** `scroll` is a single row that extends over its parent's padding to the screen's edges. */
  layout?: 'scroll' | 'wrap';
  onChange: (value: Value) => void;
  options: readonly ChipOption<Value>[];
  value: undefined | Value;
};

export function ChipGroup<Value extends ChipValue>({
  label,
  layout = 'wrap',
  onChange,
  options,
  value,
}: Props<Value>): ReactElement {
  const { colors } = useAppearance();
  const group = (
    <View aria-label={label} role="radiogroup" style={[styles.group, styles[layout]]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const foreground = isSelected ? 'onFill' : 'mutedText';
        const chipColors = isSelected
          ? { backgroundColor: colors.accentFill, borderColor: colors.accentFill }
          : { borderColor: colors.controlBorder };
        return (
          <Touchable
            aria-checked={isSelected}
            key={String(option.value)}
            onPress={() => onChange(option.value)}
            role="radio"
            style={[styles.chip, chipColors]}
          >
            {option.dotColor !== undefined && <ColorDot color={option.dotColor} />}
            {option.icon && <Icon color={foreground} icon={option.icon} />}
            <AppText color={foreground}>{option.label}</AppText>
          </Touchable>
        );
      })}
    </View>
  );
  if (layout === 'wrap') {
    return group;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: MIN_TOUCH_SIZE / 2,
    borderWidth: 1,
    flexDirection: 'row',
    flexShrink: 1,
    gap: SPACING.sm,
    justifyContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
  group: { flexDirection: 'row', gap: SPACING.sm },
  scroll: { paddingHorizontal: SPACING.lg },
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  wrap: { flexWrap: 'wrap' },
});
