import Plus from 'lucide-react-native/icons/plus';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Operation } from '@domain/operations';
import { SPACING } from '@/assets/theme/metrics';
import { Button } from '@/components/atoms/Button';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { EmptyState } from '@/components/molecules/EmptyState';
import { VirtualList } from '@/components/molecules/VirtualList';
import { FirstSyncState } from '@/components/organisms/FirstSyncState';
import { HistoryFooter } from '@/components/organisms/HistoryFooter';
import { OperationCard } from '@/components/organisms/OperationCard';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useClosedOperations, useOpenOperations } from '@/hooks/operations/useOperations';
import { useRowHistory } from '@/hooks/rows/useRowHistory';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole } from '@/hooks/session/useCurrentMember';

export function OperationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const { lastSyncAt } = useConnection();
  const openOperations = useOpenOperations();
  const closedOperations = useClosedOperations();
  const history = useRowHistory('operations', { status: 'closed' }, lastSyncAt !== null);

  function renderOperation({ item }: { item: Operation }): ReactElement {
    return (
      <View style={styles.item}>
        {item === closedOperations[0] && <SectionTitle title={t('operations.closedSection')} />}
        <OperationCard
          onPress={() => {
            navigation.navigate('Operation', { operationId: item.id });
          }}
          operation={item}
        />
      </View>
    );
  }

  if (lastSyncAt === null) {
    return (
      <AppScreen title={t('operations.title')}>
        <FirstSyncState />
      </AppScreen>
    );
  }
  return (
    <AppScreen
      headerActions={
        isDispatcher && (
          <Button
            aria-label={t('dispatch.newOperation')}
            icon={Plus}
            label={t('operations.new')}
            onPress={() => {
              navigation.navigate('NewOperation');
            }}
          />
        )
      }
      scrollable={false}
      title={t('operations.title')}
    >
      <VirtualList
        data={[...openOperations, ...closedOperations]}
        ListFooterComponent={<HistoryFooter history={history} />}
        ListFooterComponentStyle={styles.footer}
        ListHeaderComponent={
          openOperations.length === 0 ? (
            <EmptyState
              hint={t(
                isDispatcher ? 'operations.emptyDispatcherHint' : 'operations.emptyFieldHint',
              )}
              icon={Siren}
              title={t('operations.empty')}
            />
          ) : null
        }
        renderItem={renderOperation}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md },
  item: { gap: SPACING.md },
});
