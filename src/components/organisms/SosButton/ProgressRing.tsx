import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = { innerDiameter: number; progress: number };

const STROKE_WIDTH = 8;

/** Drawn around the button, where the thumb does not hide it. */
export function ProgressRing({ innerDiameter, progress }: Props): ReactElement {
  const { colors } = useAppearance();
  const center = innerDiameter / 2 + STROKE_WIDTH;
  const radius = center - STROKE_WIDTH / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    fill: 'none',
    r: radius,
    strokeWidth: STROKE_WIDTH,
  };
  return (
    <View aria-hidden style={styles.ring}>
      <Svg height={2 * center} width={2 * center}>
        <Circle {...circleProps} stroke={colors.line} />
        <Circle
          {...circleProps}
          stroke={colors.text}
          strokeDasharray={[circumference * progress, circumference]}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    left: -STROKE_WIDTH,
    pointerEvents: 'none',
    position: 'absolute',
    top: -STROKE_WIDTH,
    transform: [{ rotate: '-90deg' }],
  },
});
