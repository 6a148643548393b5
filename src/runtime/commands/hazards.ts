import type { HazardEntry } from '@domain/hazards';
import { selectRow } from '@/store/selectors/rows';

import type { Runtime } from '../types';

export function acknowledgeHazardEntry(
  { sessions, store }: Runtime,
  { id, member_id }: HazardEntry,
): Promise<void> {
  const summary = selectRow(store.getState(), 'members', member_id)?.full_name ?? '';
  return sessions.getSession().outbox.enqueueWrite('acknowledgeHazardEntry', { id }, summary);
}

export function confirmHazardWarning({ sessions }: Runtime, zoneId: string): Promise<void> {
  return sessions.getSession().hazardMonitor.confirmWarning(zoneId);
}
