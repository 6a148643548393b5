import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

import { DETAIL_SCREENS, TABS } from './screens';
import { ScreenStack } from './ScreenStack';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

// A browser's Back retraces every visited tab. Android's returns to the first.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  const isWide = useIsWideWindow();
  return (
    <Tabs.Navigator
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false, tabBarPosition: isWide ? 'left' : 'bottom' }}
      tabBar={renderTabBar}
    >
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.path} name={tab.path}>
          {() => <ScreenStack screens={[tab, ...DETAIL_SCREENS]} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
