import type { ContactFrame } from '@domain/contact';
import type { UnitPosition } from '@domain/fixFrames';
import type { CollectionName, RowByCollection } from '@domain/sync';

export interface RowChange<Name extends CollectionName = CollectionName> {
  name: Name;
  /** Null for an inserted row. */
  previous: null | RowByCollection[Name];
  row: RowByCollection[Name];
}

export function isChangeOf<Name extends CollectionName>(
  change: RowChange,
  name: Name,
): change is RowChange<Name> {
  return change.name === name;
}

/** In-process events. A write raises them, and listeners receive them only after its commit. */
export interface ServerEvents {
  pushStored: [room: string, isUrgent: boolean];
  rowChanged: [change: RowChange];
  sessionEnded: [sessionId: string];
  timelineAppended: [orgId: string, operationId: string];
  unitContacted: [orgId: string, memberId: string, contact: ContactFrame[number]];
  unitMoved: [orgId: string, memberId: string, position: UnitPosition];
}
