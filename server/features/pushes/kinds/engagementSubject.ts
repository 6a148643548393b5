import type { Engagement } from '@domain/engagements';
import type { Operation } from '@domain/operations';
import type { Task } from '@domain/tasks';
import type { ReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';

export function getSubjectId({ id, operation_id, task_id }: Engagement): string {
  const subjectId = task_id ?? operation_id;
  if (subjectId === null) {
    throw new Error(`Engagement ${id} has neither task_id nor operation_id`);
  }
  return subjectId;
}

/** The engagement's task or, if it has none, its operation. */
export function getSubject(context: ReadContext, engagement: Engagement): Operation | Task {
  const collectionName = engagement.task_id === null ? 'operations' : 'tasks';
  return getRow(context, collectionName, getSubjectId(engagement));
}
