import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppearance } from '@/hooks/theme/useAppearance';

export function Divider(): ReactElement {
  const { colors } = useAppearance();
  return <View style={[styles.divider, { backgroundColor: colors.line }]} />;
}

const styles = StyleSheet.create({
  divider: { height: StyleSheet.hairlineWidth },
});
