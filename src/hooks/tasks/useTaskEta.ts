import { isTravelStatus, type Task } from '@domain/tasks';
import { SECOND_MS } from '@domain/time';
import { isPositionStale } from '@domain/units';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';
import { useLiveUnit } from '@/hooks/units/useLiveUnits';

export type TaskEta =
  | { duration: string; kind: 'current' | 'stale'; positionAgeMs: number }
  | { kind: 'sharing_off' | 'unknown' };

const REFRESH_INTERVAL_MS = 10 * SECOND_MS;

/** Null unless the assignee is heading for the target. */
export function useTaskEta(task: Task): null | TaskEta {
  const { formatEta } = useFormatters();
  const unit = useLiveUnit(task.assignee_id);
  const nowMs = useNow(REFRESH_INTERVAL_MS);
  if (!isTravelStatus(task.status) || task.sos_id) {
    return null;
  }
  if (unit?.sharing_enabled === false) {
    return { kind: 'sharing_off' };
  }
  const duration = formatEta(task);
  if (duration === null || !unit?.recorded_at) {
    return { kind: 'unknown' };
  }
  const recordedAtMs = Date.parse(unit.recorded_at);
  return {
    duration,
    kind: isPositionStale(recordedAtMs, nowMs) ? 'stale' : 'current',
    positionAgeMs: nowMs - recordedAtMs,
  };
}
