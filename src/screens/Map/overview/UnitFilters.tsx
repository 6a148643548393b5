import ListFilter from 'lucide-react-native/icons/list-filter';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { SPACING } from '@/assets/theme/metrics';
import { IconButton } from '@/components/atoms/IconButton';
import { ChipGroup, type ChipOption } from '@/components/molecules/ChipGroup';
import { SearchField } from '@/components/molecules/SearchField';
import { useMapWorkspace } from '@/hooks/map/useMapWorkspace';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';
import { useRows } from '@/hooks/rows/useRows';
import { EMPTY_UNIT_FILTER, type UnitFilter } from '@/hooks/units/useFilteredUnits';

type Props = { filter: UnitFilter; onChange: (filter: UnitFilter) => void };

const TASK_STATUSES = ['accepted', 'en_route', 'on_scene'] as const;

export function UnitFilters({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const teams = useRows('teams');
  const isVisible = useIsScreenVisible();
  const { isSearchRequested, setIsSearchRequested } = useMapWorkspace();
  const [isExpanded, setIsExpanded] = useState(false);
  const searchRef = useRef<TextInput>(null);

  useEffect(() => {
    if (isSearchRequested && isVisible) {
      searchRef.current?.focus();
      setIsSearchRequested(false);
    }
  }, [isSearchRequested, isVisible, setIsSearchRequested]);

  // Collapsing resets the chips, so that no hidden filter omits a unit.
  function toggleChips(): void {
    setIsExpanded(!isExpanded);
    onChange({ ...EMPTY_UNIT_FILTER, query: filter.query });
  }

  const statusOptions: ChipOption<UnitFilter['status']>[] = [
    { label: t('desk.anyStatus'), value: null },
    ...TASK_STATUSES.map((value) => ({ label: t(`labels.taskStatus.${value}`), value })),
    { label: t('units.noTask'), value: 'no_task' },
    { label: t('desk.notLive'), value: 'not_live' },
  ];
  const teamOptions = [
    { label: t('desk.anyTeam'), value: null },
    ...teams.map(({ color, id, name }) => ({ dotColor: color, label: name, value: id })),
  ];

  return (
    <>
      <View style={styles.row}>
        <View style={styles.search}>
          <SearchField
            label={t('desk.shortcuts.search')}
            onChangeText={(query) => onChange({ ...filter, query })}
            ref={searchRef}
            value={filter.query}
          />
        </View>
        <IconButton
          icon={ListFilter}
          label={t(isExpanded ? 'desk.clearFilters' : 'desk.filterUnits')}
          onPress={toggleChips}
          variant={isExpanded ? 'primary' : 'surface'}
        />
      </View>
      {isExpanded && (
        <ChipGroup
          label={t('desk.status')}
          onChange={(status) => onChange({ ...filter, status })}
          options={statusOptions}
          value={filter.status}
        />
      )}
      {isExpanded && teams.length > 0 && (
        <ChipGroup
          label={t('desk.team')}
          onChange={(teamId) => onChange({ ...filter, teamId })}
          options={teamOptions}
          value={filter.teamId}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  search: { flex: 1 },
});
