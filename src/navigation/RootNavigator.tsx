import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@/components/atoms/BrandMark';
import { useAppArea } from '@/hooks/session/useAppArea';
import { useTheme } from '@/hooks/theme/useTheme';

import { ActiveMemberArea } from './ActiveMemberArea';
import { LINKING } from './linking';
import { INACTIVE_MEMBER_SCREENS, SIGNED_OUT_SCREENS } from './screens';
import { ScreenStack } from './ScreenStack';

export function RootNavigator(): ReactElement {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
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
      linking={LINKING}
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
