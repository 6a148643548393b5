import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Unit } from '@domain/units';

import type { RootState } from '../createStore';
import type { LivePosition } from '../slices/livePositions';
import { selectRow, selectRows } from './rows';

// Memoized, so that a unit that has not moved keeps its identity from frame to frame.
const applyLivePosition = weakMapMemoize((unit: Unit, position: LivePosition | undefined): Unit =>
  position?.seq === unit.seq && position.recorded_at >= (unit.recorded_at ?? '')
    ? { ...unit, ...position }
    : unit,
);

const selectUnitRows = (state: RootState): readonly Unit[] => selectRows(state, 'units');

/** Every unit at its newest known position. Changes with each `fix` frame. */
export const selectLiveUnits = createSelector(
  [selectUnitRows, (state: RootState) => state.livePositions],
  (units, positions) => units.map((unit) => applyLivePosition(unit, positions[unit.id])),
);

export function selectLiveUnit(
  state: RootState,
  memberId: null | string | undefined,
): undefined | Unit {
  const unit = selectRow(state, 'units', memberId);
  return unit && applyLivePosition(unit, state.livePositions[unit.id]);
}

export const selectUnitsByNumber = createSelector(
  [selectUnitRows],
  (units) => new Map(units.map((unit) => [unit.unit_number, unit])),
);
