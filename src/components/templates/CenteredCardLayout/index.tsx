import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MAX_DIALOG_WIDTH, RADIUS, SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { BrandMark } from '@/components/atoms/BrandMark';
import { Card } from '@/components/atoms/Card';
import { ScrollArea } from '@/components/atoms/ScrollArea';
import { ToastHost } from '@/components/molecules/ToastHost';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  children: ReactNode;
  /** Shown under the card. */
  footer?: ReactNode;
  subtitle?: string;
  title: string;
};

export function CenteredCardLayout({ children, footer, subtitle, title }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.page }]}
    >
      <SafeAreaView style={styles.fill}>
        <View style={styles.fill}>
          <ScrollArea contentContainerStyle={styles.content}>
            <View style={styles.brand}>
              <BrandMark />
              <AppText variant="title">{t('common.appName')}</AppText>
            </View>
            <Card style={styles.card}>
              <View style={styles.group}>
                <AppText align="center" role="heading" variant="heading">
                  {title}
                </AppText>
                {subtitle ? (
                  <AppText align="center" color="mutedText">
                    {subtitle}
                  </AppText>
                ) : null}
              </View>
              {children}
            </Card>
            {footer ? <View style={styles.group}>{footer}</View> : null}
          </ScrollArea>
          <ToastHost />
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', gap: SPACING.md },
  card: { borderRadius: RADIUS.sheet, gap: SPACING.lg, padding: SPACING.xl },
  content: {
    alignSelf: 'center',
    flexGrow: 1,
    gap: SPACING.xl,
    justifyContent: 'center',
    maxWidth: MAX_DIALOG_WIDTH,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xl,
    width: '100%',
  },
  fill: { flex: 1 },
  group: { gap: SPACING.sm },
});
