import { randomUUID } from 'node:crypto';

import type { Task } from '@domain/tasks';
import { MINUTE_MS } from '@domain/time';
import { postTask } from '@/data/services/tasks';

import { ACCOUNTS } from '../seed/accounts';
import { TANKER_REFILL, WAREHOUSE_FIRE, WATER_DELIVERY } from '../seed/incidents';
import type { SimulatedSession } from './simulatedSession';

// Bounded, so that a demo left running does not fill the task list.
const DISPATCH_DURATION_MS = 30 * MINUTE_MS;

const NEXT_TASK_BY_TITLE = new Map([
  [TANKER_REFILL.title, WATER_DELIVERY],
  [WATER_DELIVERY.title, TANKER_REFILL],
]);

/** Keeps the map moving: sends the tankers between the hydrant and the fire while it is open. */
export class TankerDispatcher {
  readonly email = ACCOUNTS.kemal.email;
  private readonly endsAtMs = Date.now() + DISPATCH_DURATION_MS;

  async runStep({ api, engagements, tasks }: SimulatedSession): Promise<void> {
    if (Date.now() > this.endsAtMs) {
      return;
    }
    const participants = [...engagements.values()].filter(
      ({ operation_id, state, task_id }) =>
        operation_id === WAREHOUSE_FIRE.id && task_id === null && state === 'accepted',
    );
    for (const { member_id } of participants) {
      const latestTask = findLatestTask([...tasks.values()], member_id);
      const nextTask =
        latestTask?.status === 'completed' && NEXT_TASK_BY_TITLE.get(latestTask.title);
      if (nextTask) {
        const task = await postTask(api, { ...nextTask, assignee_id: member_id, id: randomUUID() });
        tasks.set(task.id, task);
      }
    }
  }
}

function findLatestTask(tasks: Task[], assigneeId: string): Task | undefined {
  return tasks
    .filter(({ assignee_id }) => assignee_id === assigneeId)
    .toSorted((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at))
    .at(-1);
}
