import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS } from '@/assets/theme/metrics';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  children: ReactNode;
  height: number;
};

export function MapFrame({ children, height }: Props): ReactElement {
  const { colors } = useAppearance();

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
