import { useMemo } from 'react';

import type { Unit } from '@domain/units';
import { useRows, useRowTable } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

/** Every unit in name order, without live positions: a list's rows read their own. */
export function useSortedUnits(): readonly Unit[] {
  const { compareNames } = useFormatters();
  const units = useRows('units');
  const members = useRowTable('members');

  return useMemo(() => {
    const getName = (unit: Unit): string => members[unit.member_id]?.full_name ?? '';
    return [...units].sort((a, b) => compareNames(getName(a), getName(b)));
  }, [compareNames, members, units]);
}
