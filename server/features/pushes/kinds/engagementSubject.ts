import { getSubjectId, type Engagement } from '@domain/engagements';
import type { Operation } from '@domain/operations';
import type { Task } from '@domain/tasks';
import type { ReadContext } from '@server/core/context';
import { getRow } from '@server/core/rowReads';

/** The engagement's task or, if it has none, its operation. */
export function getSubject(context: ReadContext, engagement: Engagement): Operation | Task {
  const collectionName = engagement.task_id === null ? 'operations' : 'tasks';
  return getRow(context, collectionName, getSubjectId(engagement));
}
