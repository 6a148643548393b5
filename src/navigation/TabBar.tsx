import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Icon } from '@/components/atoms/Icon';
import { Touchable } from '@/components/atoms/Touchable';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { TABS } from './screens';
import { TabBarFrame } from './TabBarFrame';

export function TabBar({ navigation, state }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const isRail = useIsWideWindow();

  const openTab = (index: number): void => {
    const route = state.routes[index];
    // The focused tab's stack answers this event by returning to its root.
    navigation.emit({ canPreventDefault: true, target: route?.key, type: 'tabPress' });
    if (route && index !== state.index) {
      navigation.navigate(route.name);
    }
  };

  return (
    <TabBarFrame>
      {TABS.map(({ Badge, icon, path }, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'mutedText';
        return (
          <Touchable
            aria-selected={isSelected}
            key={path}
            onPress={() => {
              openTab(index);
            }}
            role="tab"
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
          >
            <MotiView
              animate={{ opacity: isSelected ? 1 : 0, scaleX: isSelected ? 1 : 0.2 }}
              style={[
                styles.indicator,
                isRail ? styles.railIndicator : styles.barIndicator,
                { backgroundColor: colors.accentMark },
              ]}
              transition={{ duration: 180, type: 'timing' }}
            />
            <View>
              <Icon color={color} icon={icon} size="large" />
              {Badge && (
                <View style={styles.badge}>
                  <Badge />
                </View>
              )}
            </View>
            <AppText color={color} maxFontSizeMultiplier={1.1} numberOfLines={1} variant="caption">
              {t(`tabs.${path}`)}
            </AppText>
          </Touchable>
        );
      })}
    </TabBarFrame>
  );
}

const styles = StyleSheet.create({
  badge: { left: 14, position: 'absolute', top: -6 },
  barIndicator: { height: 3, marginBottom: SPACING.xs, width: 46 },
  barTab: { flex: 1, paddingBottom: SPACING.sm },
  indicator: { borderRadius: RADIUS.pill },
  railIndicator: { bottom: SPACING.md, left: 0, position: 'absolute', top: SPACING.md, width: 3 },
  railTab: { paddingVertical: SPACING.md },
  tab: { alignItems: 'center', gap: SPACING.xs },
});
