import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { Banner } from '@/components/molecules/Banner';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { VirtualList } from '@/components/molecules/VirtualList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useInboxAlerts, type InboxAlert } from '@/hooks/alerts/useAlerts';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRowHistory } from '@/hooks/rows/useRowHistory';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { AlertCard } from './AlertCard';

function renderAlert({ item }: { item: InboxAlert }): ReactElement {
  return <AlertCard alert={item} />;
}

export function AlertsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const alerts = useInboxAlerts();
  const { error, hasMore, loadMore } = useRowHistory('alerts', {});
  const emptyState = hasMore ? (
    <SkeletonList />
  ) : (
    <EmptyState hint={t('alerts.emptyHint')} icon={Megaphone} title={t('alerts.empty')} />
  );

  return (
    <AppScreen
      footer={
        isDispatcher && (
          <Button
            icon={Megaphone}
            label={t('alerts.newAlert')}
            onPress={() => navigation.navigate('NewAlert')}
            size="large"
          />
        )
      }
      scrollable={false}
      title={t('alerts.title')}
    >
      <VirtualList
        data={alerts}
        ListEmptyComponent={error ? null : emptyState}
        ListFooterComponent={
          error && (
            <Banner
              action={{ label: t('common.retry'), onPress: loadMore }}
              message={t('alerts.historyFailed')}
              shape="rounded"
              tone="neutral"
            />
          )
        }
        ListFooterComponentStyle={styles.footer}
        onEndReached={hasMore ? loadMore : undefined}
        renderItem={renderAlert}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
});
