import type { Coordinates } from './geo';
import { isPositionStale, type Unit } from './units';

export type PositionState = 'live' | 'no_position' | 'sharing_off' | 'stale';

/** Null if `unit` is undefined, has sharing off, or has sent no fix yet. */
export function getUnitPosition(unit: undefined | Unit): Coordinates | null {
  return unit?.sharing_enabled && unit.lat !== null && unit.lng !== null
    ? { lat: unit.lat, lng: unit.lng }
    : null;
}

export function getPositionState(unit: Unit, nowMs: number): PositionState {
  if (!unit.sharing_enabled) {
    return 'sharing_off';
  }
  if (unit.recorded_at === null) {
    return 'no_position';
  }
  return isPositionStale(Date.parse(unit.recorded_at), nowMs) ? 'stale' : 'live';
}
