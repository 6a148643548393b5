import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Operation } from '@domain/operations';
import { SPACING } from '@/assets/theme/metrics';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { ScreenHeader } from '@/components/molecules/ScreenHeader';
import { AttentionList } from '@/components/organisms/AttentionList';
import { useConsoleColumns } from '@/hooks/theme/useConsoleColumns';
import { useTheme } from '@/hooks/theme/useTheme';

type Props = { operation: Operation | undefined };

export function AttentionPanel({ operation }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { attentionPanelWidth } = useConsoleColumns();

  return (
    <View
      aria-label={t('attention.title')}
      role="complementary"
      style={[
        styles.panel,
        {
          backgroundColor: colors.page,
          borderColor: colors.line,
          paddingBottom: insets.bottom,
          paddingTop: insets.top,
          width: attentionPanelWidth,
        },
      ]}
    >
      <ScreenHeader title={t('attention.title')} />
      <View style={styles.section}>
        <AttentionList />
      </View>
      {operation && (
        <View style={[styles.section, styles.timeline, { borderColor: colors.line }]}>
          <SectionTitle title={t('desk.timeline', { title: operation.title })} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderLeftWidth: 1 },
  section: { flex: 1, paddingHorizontal: SPACING.lg },
  timeline: { borderTopWidth: 1, gap: SPACING.sm, paddingTop: SPACING.xs },
});
