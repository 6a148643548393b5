import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

import { COLORS_BY_SCHEME } from '@/assets/theme/colors';

type Props = {
  size?: number;
};

// The logo is the same in both themes, and the same as assets/images/logo.svg.
const { accentFill, dangerMark, onFill } = COLORS_BY_SCHEME.dark;

/** Three bearings that cross at a fixed position and form a K. */
export function BrandMark({ size = 64 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg height={size} viewBox="0 0 64 64" width={size}>
        <Rect fill={accentFill} height={64} rx={16} width={64} />
        <Path
          d="M24 13v38M15 39.1 48 13M15 24.9 48 51"
          fill="none"
          stroke={onFill}
          strokeLinecap="round"
          strokeWidth={4.5}
        />
        <Circle cx={24} cy={32} fill={dangerMark} r={7} stroke={onFill} strokeWidth={3.5} />
      </Svg>
    </View>
  );
}
