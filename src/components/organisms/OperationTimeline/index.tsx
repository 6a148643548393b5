import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { Banner } from '@/components/molecules/Banner';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { VirtualList } from '@/components/molecules/VirtualList';
import { useConnection } from '@/hooks/session/useConnection';
import { useTimeline } from '@/hooks/timeline/useTimeline';

import { EntryRow } from './EntryRow';

type Props = {
  /** Scrolls with the entries, above their title. */
  header?: ReactNode;
  operationId: string;
};

/** For dispatchers only. Fills its parent. */
export function OperationTimeline({ header, operationId }: Props): ReactElement {
  const { t } = useTranslation();
  const { data: entries, error, isLoading, refetch } = useTimeline(operationId);
  const isOffline = useConnection().status === 'offline';
  const rows = useMemo(
    () =>
      entries?.map((entry, index) => ({
        entry,
        id: String(entry.id),
        newerEntry: entries[index - 1],
      })) ?? [],
    [entries],
  );

  return (
    <View style={styles.container}>
      <VirtualList
        aria-label={t('timeline.title')}
        data={rows}
        ListHeaderComponent={
          <View style={styles.header}>
            {header}
            <SectionTitle title={t('timeline.title')} />
            {(error !== null || isOffline) && (
              <Banner
                action={{ label: t('common.retry'), onPress: refetch }}
                message={error && !entries ? t(`errors.${error.code}`) : t('timeline.outdated')}
                shape="rounded"
                tone="neutral"
              />
            )}
            {isLoading && <SkeletonList rowCount={2} />}
            {entries?.length === 0 && <AppText color="mutedText">{t('timeline.empty')}</AppText>}
          </View>
        }
        renderItem={({ item }) => <EntryRow entry={item.entry} newerEntry={item.newerEntry} />}
        role="group"
        // The rows hold no control, so a keyboard scrolls the list by focusing it.
        tabIndex={0}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
