import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Timestamp } from '@domain/fields';
import type { Unit } from '@domain/units';

import type { RootState } from '../createStore';
import type { LiveContact } from '../slices/liveContacts';
import type { LivePosition } from '../slices/livePositions';
import { selectRow, selectRows } from './rows';

// Memoized, so that a unit that has not moved keeps its identity from frame to frame.
const applyLivePosition = weakMapMemoize((unit: Unit, position: LivePosition | undefined): Unit =>
  position?.seq === unit.seq && position.recorded_at >= (unit.recorded_at ?? '')
    ? { ...unit, ...position }
    : unit,
);

const applyLiveContact = weakMapMemoize((unit: Unit, contact: LiveContact | undefined): Unit =>
  contact &&
  unit.sharing_started_at &&
  contact.contact_at >= (unit.contact_at ?? unit.sharing_started_at)
    ? { ...unit, ...contact }
    : unit,
);

const selectUnitRows = (state: RootState): readonly Unit[] => selectRows(state, 'units');

/** Every unit at its newest known position. Changes with each `fix` frame. */
export const selectLiveUnits = createSelector(
  [
    selectUnitRows,
    (state: RootState) => state.livePositions,
    (state: RootState) => state.liveContacts,
  ],
  (units, positions, contacts) =>
    units.map((unit) =>
      applyLivePosition(applyLiveContact(unit, contacts[unit.id]), positions[unit.id]),
    ),
);

export function selectLiveUnit(
  state: RootState,
  memberId: null | string | undefined,
): undefined | Unit {
  const unit = selectRow(state, 'units', memberId);
  return (
    unit &&
    applyLivePosition(
      applyLiveContact(unit, state.liveContacts[unit.id]),
      state.livePositions[unit.id],
    )
  );
}

export function selectLastContactAt(state: RootState, memberId: string): null | Timestamp {
  const { contact_at = null, recorded_at = null } = selectLiveUnit(state, memberId) ?? {};
  // A `fix` frame carries no arrival time, but a fix cannot arrive before it is recorded.
  return (recorded_at ?? '') > (contact_at ?? '') ? recorded_at : contact_at;
}

export const selectUnitsByNumber = createSelector(
  [selectUnitRows],
  (units) => new Map(units.map((unit) => [unit.unit_number, unit])),
);
