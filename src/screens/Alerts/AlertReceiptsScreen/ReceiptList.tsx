import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Alert, AlertTally } from '@domain/alerts';
import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Card } from '@/components/atoms/Card';
import { ProgressMeter } from '@/components/atoms/ProgressMeter';
import { Banner } from '@/components/molecules/Banner';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { VirtualList } from '@/components/molecules/VirtualList';
import { useAlertReceipts } from '@/hooks/alerts/useAlertReceipts';
import { useRowTable } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

import { AlertContent } from '../AlertContent';
import { ReceiptRow } from './ReceiptRow';

type Props = { alert: Alert; tally: AlertTally };

export function ReceiptList({ alert, tally }: Props): ReactElement {
  const { t } = useTranslation();
  const { compareNames } = useFormatters();
  const members = useRowTable('members');
  const { error, loadMore, receipts } = useAlertReceipts(tally);
  const { acknowledged_count, recipient_count } = tally;
  const progress = t('alerts.receipts.progress', { acknowledged_count, recipient_count });
  const rows = (receipts ?? [])
    .map((receipt) => ({
      ...receipt,
      name: members[receipt.member_id]?.full_name || t('common.formerMember'),
      rank: Number(receipt.acknowledged_at !== null),
    }))
    .sort((a, b) => a.rank - b.rank || compareNames(a.name, b.name));
  const emptyState = receipts ? (
    <EmptyState icon={Users} title={t('alerts.receipts.empty')} />
  ) : (
    <SkeletonList />
  );

  return (
    <VirtualList
      data={rows}
      ListEmptyComponent={error ? null : emptyState}
      ListHeaderComponent={
        <View style={styles.header}>
          <Card>
            <AlertContent alert={alert} />
            <AppText aria-live="polite" variant="title">
              {progress}
            </AppText>
            {recipient_count > 0 && (
              <ProgressMeter
                label={progress}
                max={recipient_count}
                tone={acknowledged_count === recipient_count ? 'success' : 'warning'}
                value={acknowledged_count}
              />
            )}
          </Card>
          {error && (
            <Banner message={t('alerts.receipts.loadFailed')} shape="rounded" tone="warning" />
          )}
        </View>
      }
      // The list must not scroll after a member whose acknowledgement moves them to its end.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadMore}
      renderItem={({ item }) => <ReceiptRow name={item.name} receipt={item} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
