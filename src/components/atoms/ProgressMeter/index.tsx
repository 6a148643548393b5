import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/assets/theme/colors';
import { RADIUS } from '@/assets/theme/metrics';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  /** The accessible name. It is not displayed. */
  label: string;
  max: number;
  tone?: Tone;
  value: number;
};

export function ProgressMeter({ label, max, tone = 'accent', value }: Props): ReactElement {
  const { colors } = useAppearance();
  const boundedValue = Math.min(value, max);
  const percent = max === 0 ? 0 : (boundedValue / max) * 100;
  return (
    <View
      accessible
      aria-label={label}
      aria-valuemax={max}
      aria-valuemin={0}
      aria-valuenow={boundedValue}
      role="progressbar"
      style={[styles.track, { backgroundColor: colors.line }]}
    >
      <View style={[styles.fill, { backgroundColor: colors[tone], width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { borderRadius: RADIUS.pill, flex: 1 },
  track: { borderRadius: RADIUS.pill, height: 8 },
});
