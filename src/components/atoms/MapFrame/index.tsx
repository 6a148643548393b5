import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme/metrics';
import { useTheme } from '@/hooks/theme/useTheme';

type Props = {
  children: ReactNode;
  height: number;
};

export function MapFrame({ children, height }: Props): ReactElement {
  const { colors } = useTheme();

  return (
    <View
      style={[styles.frame, { backgroundColor: colors.card, borderColor: colors.line, height }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, borderWidth: 1, overflow: 'hidden' },
});
