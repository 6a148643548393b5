import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { matchesSearch } from '@domain/text';
import { HOUR_MS, SECOND_MS } from '@domain/time';
import { getPositionState } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { useRowTable } from '@/hooks/rows/useRows';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { useNow } from '@/hooks/time/useNow';
import { selectLiveUnit } from '@/store/selectors/units';

import { useSortedUnits } from './useSortedUnits';

export interface UnitFilter {
  query: string;
  status: 'accepted' | 'en_route' | 'no_task' | 'not_live' | 'on_scene' | null;
  teamId: null | string;
}

export const EMPTY_UNIT_FILTER: UnitFilter = { query: '', status: null, teamId: null };

/** In name order. `query` is matched against the member's name, team and task. */
export function useFilteredUnits({ query, status, teamId }: UnitFilter): readonly Unit[] {
  const units = useSortedUnits();
  const members = useRowTable('members');
  const teams = useRowTable('teams');
  const nowMs = useNow(status === 'not_live' ? SECOND_MS : HOUR_MS);

  const matchingUnits = useMemo(
    () =>
      units.filter((unit) => {
        const member = members[unit.member_id];
        const team = member?.team_id ? teams[member.team_id] : undefined;
        return (
          (teamId === null || team?.id === teamId) &&
          (query === '' ||
            matchesSearch([member?.full_name, team?.name, unit.task_title].join(' '), query))
        );
      }),
    [members, query, teamId, teams, units],
  );

  return useStoreSelector((state) => {
    const hasStatus = (unit: Unit): boolean =>
      status === 'not_live'
        ? getPositionState(selectLiveUnit(state, unit.id) ?? unit, nowMs) !== 'live'
        : (unit.task_status ?? 'no_task') === status;
    return status === null ? matchingUnits : matchingUnits.filter(hasStatus);
  }, shallowEqual);
}
