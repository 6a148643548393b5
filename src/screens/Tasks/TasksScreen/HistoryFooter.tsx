import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import type { useRowHistory } from '@/hooks/rows/useRowHistory';

type Props = { history: ReturnType<typeof useRowHistory> };

export function HistoryFooter({ history: { error, isLoading, loadMore } }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.footer}>
      {error && (
        <Banner
          message={`${t('taskList.historyFailed')} ${t(`errors.${error.code}`)}`}
          tone="warning"
        />
      )}
      <Button
        label={t('taskList.loadOlder')}
        loading={isLoading}
        onPress={loadMore}
        variant="secondary"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});
