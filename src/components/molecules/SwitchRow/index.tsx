import { MotiView } from 'moti';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { Touchable } from '@/components/atoms/Touchable';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  disabled?: boolean;
  leading?: ReactNode;
  onValueChange: (value: boolean) => void;
  subtitle?: string;
  title: string;
  value: boolean;
};

const THUMB_SIZE = 24;
const THUMB_TRAVEL = 20;

/** The whole row is the switch, as the system's own is too small for a gloved thumb. */
export function SwitchRow({
  disabled,
  leading,
  onValueChange,
  subtitle,
  title,
  value,
}: Props): ReactElement {
  const { colors } = useAppearance();
  return (
    <Touchable
      accessibilityHint={subtitle}
      aria-checked={value}
      aria-label={title}
      disabled={disabled}
      onPress={() => onValueChange(!value)}
      role="switch"
      style={styles.row}
    >
      <View style={styles.content}>
        <ListRow leading={leading} subtitle={subtitle} title={title} />
      </View>
      <View
        style={[
          styles.track,
          { backgroundColor: value ? colors.accentFill : colors.controlBorder },
        ]}
      >
        <MotiView
          animate={{ translateX: value ? THUMB_TRAVEL : 0 }}
          style={[styles.thumb, { backgroundColor: colors.onFill }]}
          transition={{ duration: 150, type: 'timing' }}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  row: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    outlineOffset: SPACING.xs,
    flexDirection: 'row',
    gap: SPACING.md,
  },
  thumb: { borderRadius: RADIUS.pill, height: THUMB_SIZE, width: THUMB_SIZE },
  track: {
    borderRadius: RADIUS.pill,
    padding: SPACING.xs,
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * SPACING.xs,
  },
});
