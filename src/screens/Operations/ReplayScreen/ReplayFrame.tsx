import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { IconButton } from '@/components/atoms/IconButton';
import { SheetWindow } from '@/components/molecules/BottomSheet/SheetWindow';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useIsWideWindow } from '@/hooks/theme/useIsWideWindow';

type Props = { children: ReactNode; operationTitle: string };

/** An ordinary screen on a phone. In a wide window, where screens are narrow panels, it covers the window. */
export function ReplayFrame({ children, operationTitle }: Props): null | ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const navigation = useAppNavigation();
  const isWideWindow = useIsWideWindow();
  const isVisible = useIsScreenVisible();
  const closeReplay = (): void => navigation.goBack();

  if (!isWideWindow) {
    return (
      <AppScreen scrollable={false} subtitle={operationTitle} title={t('replay.title')}>
        {children}
      </AppScreen>
    );
  }
  if (!isVisible) {
    return null;
  }
  return (
    <SheetWindow alwaysOnTop={false} label={t('replay.title')} onRequestClose={closeReplay}>
      <SafeAreaView style={[styles.window, { backgroundColor: colors.page }]}>
        <View style={styles.header}>
          <IconButton icon={X} label={t('common.close')} onPress={closeReplay} />
          <AppText aria-level={1} numberOfLines={1} role="heading" variant="heading">
            {`${t('replay.title')} · ${operationTitle}`}
          </AppText>
        </View>
        {children}
      </SafeAreaView>
    </SheetWindow>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  window: { flex: 1, paddingHorizontal: SPACING.xl },
});
