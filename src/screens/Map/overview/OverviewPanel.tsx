import List from 'lucide-react-native/icons/list';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { AppText } from '@/components/atoms/AppText';
import { Button } from '@/components/atoms/Button';
import { Divider } from '@/components/atoms/Divider';
import { IconButton } from '@/components/atoms/IconButton';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { VirtualList } from '@/components/molecules/VirtualList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRows } from '@/hooks/rows/useRows';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import { EMPTY_UNIT_FILTER, useFilteredUnits } from '@/hooks/units/useFilteredUnits';

import { OpenOperations } from './OpenOperations';
import { SelectableUnitRow } from './SelectableUnitRow';
import { SetupCard } from './SetupCard';
import { UnitFilters } from './UnitFilters';

function renderUnit({ item }: { item: { id: string } }): ReactElement {
  return <SelectableUnitRow memberId={item.id} />;
}

/** The open operations and the units, beside a wide window's map. */
export function OverviewPanel(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isDispatcher = useHasRole('dispatcher');
  const isAdmin = useHasRole('admin');
  const { lastSyncAt } = useConnection();
  const [filter, setFilter] = useState(EMPTY_UNIT_FILTER);
  const units = useFilteredUnits(filter);
  const totalCount = useRows('units').length;
  const emptyState =
    totalCount === 0 ? (
      <EmptyState hint={t('units.emptyHint')} icon={Users} title={t('units.empty')} />
    ) : (
      <EmptyState hint={t('desk.noMatchHint')} icon={Users} title={t('desk.noMatch')} />
    );

  return (
    <AppScreen
      headerActions={
        <>
          <IconButton
            icon={List}
            label={t('desk.allOperations')}
            onPress={() => navigation.navigate('Operations')}
          />
          {isDispatcher && (
            <Button
              icon={Plus}
              label={t('desk.new')}
              onPress={() => navigation.navigate('NewOperation')}
            />
          )}
        </>
      }
      scrollable={false}
      title={t('map.operations')}
    >
      <VirtualList
        data={units}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={lastSyncAt === null ? <SkeletonList /> : emptyState}
        ListHeaderComponent={
          <View style={styles.header}>
            {isAdmin && lastSyncAt !== null && <SetupCard />}
            <OpenOperations />
            <SectionTitle
              title={t('units.title')}
              trailing={
                <AppText color="mutedText" variant="caption">
                  {units.length === totalCount ? totalCount : `${units.length} / ${totalCount}`}
                </AppText>
              }
            />
            <UnitFilters filter={filter} onChange={setFilter} />
          </View>
        }
        renderItem={renderUnit}
      />
    </AppScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
