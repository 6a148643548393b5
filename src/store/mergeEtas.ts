import type { EtaUpdate } from '@domain/etaFrames';
import type { RowTables } from '@/types/rows';

/** Rows keep their `seq`, so the next sync still replaces them with the server's whole rows. */
export function mergeEtas(tables: RowTables, updates: readonly EtaUpdate[]): RowTables {
  const tasks = { ...tables.tasks };
  const units = { ...tables.units };
  for (const { member_id, seq, task_id, ...eta } of updates) {
    const unit = units[member_id];
    if (unit && unit.seq < seq) {
      units[unit.id] = { ...unit, ...eta };
    }
    const task = task_id === null ? undefined : tasks[task_id];
    if (task && task.seq < seq) {
      tasks[task.id] = { ...task, ...eta };
    }
  }
  return { ...tables, tasks, units };
}
