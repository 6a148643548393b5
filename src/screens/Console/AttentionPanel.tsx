import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Operation } from '@domain/operations';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { ScreenHeader } from '@/components/molecules/ScreenHeader';
import { AttentionList } from '@/components/organisms/AttentionList';
import { OperationTimeline } from '@/components/organisms/OperationTimeline';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useConsoleColumns } from '@/hooks/theme/useConsoleColumns';
import { TasksBadge } from '@/screens/Tasks/TasksBadge';

type Props = { operation: Operation | undefined };

export function AttentionPanel({ operation }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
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
      <ScreenHeader actions={<TasksBadge />} title={t('attention.title')} />
      <View style={[styles.section, styles.attention]}>
        <AttentionList />
      </View>
      {operation && (
        <View style={[styles.section, styles.timeline, { borderColor: colors.line }]}>
          <AppText numberOfLines={1} variant="subheading">
            {operation.title}
          </AppText>
          <OperationTimeline key={operation.id} operationId={operation.id} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { borderLeftWidth: 1 },
  attention: { flex: 3 },
  section: { paddingHorizontal: SPACING.lg },
  timeline: { borderTopWidth: 1, flex: 2, paddingTop: SPACING.md },
});
