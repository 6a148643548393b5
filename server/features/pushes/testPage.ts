import { setTimeout } from 'node:timers/promises';

import { emptyReplySchema } from '@domain/apiReplies';
import { TEST_PAGE_TOPIC, testPageRequestSchema } from '@domain/testPage';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { rooms } from '@server/core/audience';
import type { Services } from '@server/core/context';
import { writeAsSystem } from '@server/core/transactions';
import type { Caller } from '@server/db/unscoped';
import { defineRoute } from '@server/http/route';

import { sendPush } from './sendPush';

// In memory: a test page that a restart drops is simply requested again.
const pendingSessionIds = new Set<string>();

// As the system, because `sendPush` skips a caller's own sessions.
function sendTestPage(services: Services, { org_id, session_id }: Caller): Promise<void> {
  return writeAsSystem(services, org_id, (context) => {
    sendPush(context, {
      category: 'assignment',
      formatText: (t) => ({ body: t('pushes.testPage.body'), title: t('pushes.testPage.title') }),
      isUrgent: true,
      lifetimeMs: MINUTE_MS,
      recipientRooms: [rooms.forSession(session_id)],
      target: null,
      topic: TEST_PAGE_TOPIC,
    });
  });
}

/** Does nothing while the session has a test page pending. */
async function sendDelayedTestPage(
  services: Services,
  caller: Caller,
  delayMs: number,
): Promise<void> {
  if (pendingSessionIds.has(caller.session_id)) {
    return;
  }
  pendingSessionIds.add(caller.session_id);
  await setTimeout(delayMs, undefined, { ref: false });
  pendingSessionIds.delete(caller.session_id);
  await sendTestPage(services, caller);
}

export const testPageRoute = defineRoute({
  method: 'post',
  path: '/me/test-page',
  summary: 'Ring this session as an offer does, now or after a delay',
  access: 'field',
  body: testPageRequestSchema,
  replies: { 200: emptyReplySchema },
  handle: async ({ body, runRead, services }) => {
    const caller = runRead((context) => context.caller);
    if (body.delay_seconds === 0) {
      await sendTestPage(services, caller);
    } else {
      sendDelayedTestPage(services, caller, body.delay_seconds * SECOND_MS).catch(
        (error: unknown) => {
          services.logger.error({ err: error }, 'Sending a delayed test page failed');
        },
      );
    }
    return {};
  },
});
