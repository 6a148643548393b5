import { SECOND_MS } from '@domain/time';
import { getPositionState, type PositionState } from '@domain/unitPositions';
import type { Unit } from '@domain/units';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useAppearance } from '@/hooks/theme/useAppearance';
import { useNow } from '@/hooks/time/useNow';

import { getUnitColor } from './unitColor';
import { useLastContactAt } from './useLastContactAt';
import { useLiveUnit } from './useLiveUnits';

interface UnitDetails {
  color: string;
  /** Formatted for display. Null while the unit has had no contact. */
  contactAge: null | string;
  fullName: string;
  /** Formatted for display. Null while the unit has no position. */
  lastFix: null | { age: string; time: string };
  positionState: PositionState;
  teamName: string | undefined;
  unit: Unit;
}

/** Undefined if the member is not engaged. Renders its component again every second. */
export function useUnitDetails(memberId: string): undefined | UnitDetails {
  const { colors } = useAppearance();
  const { formatAge, formatClockTime } = useFormatters();
  const unit = useLiveUnit(memberId);
  const contactAt = useLastContactAt(memberId);
  const member = useRow('members', memberId);
  const team = useRow('teams', member?.team_id);
  const nowMs = useNow(SECOND_MS);
  if (unit === undefined || member === undefined) {
    return undefined;
  }

  const positionState = getPositionState(unit, nowMs);
  const recordedAt = unit.sharing_enabled ? unit.recorded_at : null;
  return {
    color: getUnitColor(positionState, team, colors),
    contactAge: contactAt && formatAge(nowMs - Date.parse(contactAt)),
    fullName: member.full_name,
    lastFix: recordedAt
      ? { age: formatAge(nowMs - Date.parse(recordedAt)), time: formatClockTime(recordedAt) }
      : null,
    positionState,
    teamName: team?.name,
    unit,
  };
}
