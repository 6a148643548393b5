import type { ReactElement } from 'react';
import { View } from 'react-native';

type Props = {
  /** A color value, such as a team's. */
  color: string;
  size?: number;
};

export function ColorDot({ color, size = 12 }: Props): ReactElement {
  return (
    <View style={{ backgroundColor: color, borderRadius: size / 2, height: size, width: size }} />
  );
}
