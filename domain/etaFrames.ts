import type { EtaFields } from './eta';
import type { Unit } from './units';

/** A unit's new ETA, which is also that of its current task. `seq` is the unit row's. */
export type EtaUpdate = EtaFields & Pick<Unit, 'member_id' | 'seq' | 'task_id'>;

export function toEtaUpdate(unit: Unit): EtaUpdate {
  const { eta_approx, eta_distance_m, eta_seconds, eta_updated_at, member_id, seq, task_id } = unit;
  return { eta_approx, eta_distance_m, eta_seconds, eta_updated_at, member_id, seq, task_id };
}
