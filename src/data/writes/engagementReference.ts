import type { Engagement } from '@domain/engagements';

/** What a queued write keeps of an engagement, to stay in order with it and its task. */
export type EngagementReference = Pick<Engagement, 'id' | 'task_id'>;

export function toEngagementReference({ id, task_id }: Engagement): EngagementReference {
  return { id, task_id };
}

export function listEngagementRowIds({ id, task_id }: EngagementReference): string[] {
  return task_id === null ? [id] : [id, task_id];
}
