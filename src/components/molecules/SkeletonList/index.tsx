import { MotiView } from 'moti';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/assets/theme/metrics';
import { Card } from '@/components/atoms/Card';
import { useAppearance } from '@/hooks/theme/useAppearance';

type Props = {
  rowCount?: number;
};

export function SkeletonList({ rowCount = 4 }: Props): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppearance();
  const fill = { backgroundColor: colors.line };
  return (
    <View accessible aria-label={t('common.loading')} role="progressbar">
      <MotiView
        animate={{ opacity: 0.45 }}
        from={{ opacity: 1 }}
        style={styles.list}
        transition={{ duration: 800, loop: true, type: 'timing' }}
      >
        {Array.from({ length: rowCount }, (_, index) => (
          <Card key={index} style={styles.row}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.title, fill]} />
              <View style={[styles.subtitle, fill]} />
            </View>
          </Card>
        ))}
      </MotiView>
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { flex: 1, gap: SPACING.sm },
  list: { gap: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  subtitle: { borderRadius: RADIUS.pill, height: 10, width: '45%' },
  tile: { borderRadius: RADIUS.control, height: 44, width: 44 },
  title: { borderRadius: RADIUS.pill, height: 14, width: '70%' },
});
