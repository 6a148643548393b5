import { randomUUID } from 'node:crypto';

import { pickRecordingEngagement, type Engagement } from '@domain/engagements';
import { toTimestamp } from '@domain/time';
import { fetchRowPage } from '@/data/services/collections';
import { postEngagementResponse } from '@/data/services/engagements';
import { postFixes } from '@/data/services/fixes';
import { postOperation } from '@/data/services/operations';
import { postTask, postTaskStatus } from '@/data/services/tasks';

import { ACCOUNTS, getStartPosition, type DemoAccount } from './accounts';
import type { DemoOperation, DemoTask } from './incidents';
import type { SeedEvent, SeedSession } from './seedContext';

const DISPATCHER = ACCOUNTS.deniz;

/** How many minutes ago a task reached each status. */
interface TaskHistory {
  accepted?: number;
  en_route?: number;
  offered: number;
  on_scene?: number;
}

/** The member accepts every offer that is waiting for them. */
export function createAcceptEvent(account: DemoAccount, minutesAgo: number): SeedEvent {
  return {
    minutesAgo,
    run: async ({ getSession }) => {
      const session = getSession(account);
      const engagements = await fetchEngagements(session);
      for (const { id } of engagements.filter(({ state }) => state === 'offered')) {
        await postEngagementResponse(session.api, id, { accept: true });
      }
    },
  };
}

/** The member reports their start position. */
export function createFixEvent(account: DemoAccount, minutesAgo: number): SeedEvent {
  return {
    minutesAgo,
    run: async ({ clock, getSession }) => {
      const session = getSession(account);
      const engagement = pickRecordingEngagement(await fetchEngagements(session));
      if (engagement === undefined) {
        throw new Error(`Cannot seed a fix: ${account.email} has no accepted engagement`);
      }
      const fix = {
        accuracy_m: 8,
        engagement_id: engagement.id,
        recorded_at: toTimestamp(clock.now()),
      };
      await postFixes(session.api, [{ ...fix, ...getStartPosition(account.email) }]);
    },
  };
}

export function createOperationEvent(
  operation: DemoOperation,
  recipients: DemoAccount[],
  minutesAgo: number,
): SeedEvent {
  return {
    minutesAgo,
    run: ({ getSession }) =>
      postOperation(getSession(DISPATCHER).api, {
        ...operation,
        member_ids: recipients.map((account) => getSession(account).memberId),
        team_ids: [],
      }),
  };
}

export function createTaskEvents(
  assignee: DemoAccount,
  task: DemoTask,
  history: TaskHistory,
): SeedEvent[] {
  const id = randomUUID();
  const events: SeedEvent[] = [
    {
      minutesAgo: history.offered,
      run: ({ getSession }) =>
        postTask(getSession(DISPATCHER).api, {
          ...task,
          assignee_id: getSession(assignee).memberId,
          id,
        }),
    },
  ];
  if (history.accepted !== undefined) {
    events.push(createAcceptEvent(assignee, history.accepted));
  }
  for (const status of ['en_route', 'on_scene'] as const) {
    const minutesAgo = history[status];
    if (minutesAgo !== undefined) {
      events.push({
        minutesAgo,
        run: ({ getSession }) => postTaskStatus(getSession(assignee).api, id, { status }),
      });
    }
  }
  return events;
}

async function fetchEngagements({ api, memberId }: SeedSession): Promise<Engagement[]> {
  const { items } = await fetchRowPage(api, 'engagements', { member_id: memberId });
  return items;
}
