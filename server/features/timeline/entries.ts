import type { Page, Timestamp } from '@domain/fields';
import type { TimelineEntry, TimelineKind, TimelineQuery } from '@domain/timeline';
import type { ReadContext, WriteContext } from '@server/core/context';

type EntryFields = Partial<
  Omit<TimelineEntry, 'id' | 'occurred_at' | 'operation_id' | 'org_id' | 'received_at'>
> & { kind: TimelineKind; occurred_at?: null | Timestamp };

/** `actor_id` defaults to the caller and `occurred_at` to now. Does nothing if `operationId` is null. */
export function appendEntry(
  context: WriteContext,
  operationId: null | string,
  fields: EntryFields,
): void {
  if (operationId === null) {
    return;
  }
  const { caller, db, now, orgId, services } = context;
  db.execute(
    `INSERT INTO main.timeline_entries (
       org_id, operation_id, kind, actor_id, member_id, previous_member_id,
       task_id, task_title, text, count, occurred_at, received_at
     ) VALUES (
       @orgId, @operationId, @kind, @actor_id, @member_id, @previous_member_id,
       @task_id, @task_title, @text, @count, coalesce(@occurred_at, @now), @now
     )`,
    {
      actor_id: caller?.id ?? null,
      count: null,
      member_id: null,
      now,
      occurred_at: null,
      operationId,
      orgId,
      previous_member_id: null,
      task_id: null,
      task_title: null,
      text: null,
      ...fields,
    },
  );
  context.runAfterCommit(() => services.events.emit('timelineAppended', orgId, operationId));
}

/** Oldest first. */
export function listTimelineEntries(
  { db }: ReadContext,
  operationId: string,
  { after = '0', limit, order = 'occurred' }: TimelineQuery,
): Page<TimelineEntry> {
  const pageClause =
    order === 'received'
      ? 'id > @afterId ORDER BY id'
      : `(occurred_at, id) > (coalesce((SELECT occurred_at FROM timeline_entries WHERE id = @afterId), ''), @afterId)
         ORDER BY occurred_at, id`;
  const entries = db.queryRows<TimelineEntry>(
    `SELECT * FROM timeline_entries WHERE operation_id = @operationId AND ${pageClause} LIMIT @rowCount`,
    { afterId: Number(after), operationId, rowCount: limit + 1 },
  );
  const items = entries.slice(0, limit);
  return { items, next: entries.length > limit ? String(items.at(-1)?.id) : null };
}
