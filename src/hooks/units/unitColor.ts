import type { Team } from '@domain/teams';
import type { PositionState } from '@domain/unitPositions';
import type { ThemeColors } from '@/assets/theme/colors';

export function getUnitColor(
  positionState: PositionState,
  team: Team | undefined,
  colors: ThemeColors,
): string {
  return positionState === 'live' ? (team?.color ?? colors.accentMark) : colors.stale;
}
