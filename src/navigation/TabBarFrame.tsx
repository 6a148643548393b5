import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RAIL_WIDTH } from '@/assets/theme/metrics';
import { BrandMark } from '@/components/atoms/BrandMark';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { KeyboardShortcuts } from './KeyboardShortcuts';

type Props = { children: ReactNode };

/** Lays the tabs out as a bottom bar, or as a rail in a wide window. */
export function TabBarFrame({ children }: Props): ReactElement {
  const { colors } = useAppearance();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideWindow();
  const frameStyle = {
    backgroundColor: colors.page,
    borderColor: colors.line,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  if (!isWide) {
    return (
      <View role="tablist" style={[styles.bar, frameStyle, { paddingRight: insets.right }]}>
        {children}
      </View>
    );
  }
  return (
    <View
      style={[styles.rail, frameStyle, { paddingTop: insets.top, width: RAIL_WIDTH + insets.left }]}
    >
      <View style={styles.railEnd}>
        <BrandMark size={40} />
      </View>
      <View role="tablist" style={styles.railTabs}>
        {children}
      </View>
      <View style={styles.railEnd}>
        <KeyboardShortcuts />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, flexDirection: 'row' },
  rail: { borderRightWidth: 1 },
  railEnd: { alignItems: 'center', height: 80, justifyContent: 'center' },
  railTabs: { flex: 1 },
});
