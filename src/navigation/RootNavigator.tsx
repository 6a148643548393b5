import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/atoms/BrandMark';
import { usePushNavigation, usePushToasts } from '@/hooks/pushes/usePushNavigation';
import { useAppArea } from '@/hooks/session/useAppArea';
import { useAppearance } from '@/hooks/theme/useAppearance';

import { ActiveMemberArea } from './ActiveMemberArea';
import { INACTIVE_MEMBER_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { ScreenStack } from './ScreenStack';
import { useLinking } from './useLinking';

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useAppearance();
  const area = useAppArea();
  const isDark = colorScheme === 'dark';
  const theme = useMemo<Theme>(
    () => ({
      ...DefaultTheme,
      colors: { ...DefaultTheme.colors, background: colors.page },
      dark: isDark,
    }),
    [colors, isDark],
  );
  const navigation = useNavigationContainerRef<ParamListBase>();
  const [isReady, setIsReady] = useState(false);
  const linking = useLinking(navigation, area === 'active');
  usePushNavigation(navigation, isReady && area === 'active');
  usePushToasts(navigation);

  if (area === 'starting') {
    return (
      <View style={[styles.splash, { backgroundColor: colors.page }]}>
        <BrandMark size={96} />
      </View>
    );
  }
  return (
    <NavigationContainer
      documentTitle={{ formatter: () => t('common.appName') }}
      linking={linking}
      onReady={() => setIsReady(true)}
      ref={navigation}
      theme={theme}
    >
      {area === 'signed_out' && <ScreenStack screens={SIGNED_OUT_SCREENS} />}
      {area === 'inactive' && <ScreenStack screens={INACTIVE_MEMBER_SCREENS} />}
      {area === 'active' && <ActiveMemberArea />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  splash: { alignItems: 'center', flex: 1, justifyContent: 'center' },
});
