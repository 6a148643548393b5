import type { Engagement } from '@domain/engagements';
import { getOfferTopic } from '@domain/pushes';
import type { NotificationAction, NotificationActionHandler } from '@/platform/push';
import { selectOwnEngagements } from '@/store/selectors/sharing';

import { acceptOffer, declineOffer } from '../commands/engagements';
import { setSharingEnabled } from '../commands/profile';
import type { Session } from '../session';
import type { Runtime } from '../types';

async function answerOffer(
  runtime: Runtime,
  session: Session,
  { kind, topic }: NotificationAction,
): Promise<void> {
  const findEngagement = (): Engagement | undefined =>
    selectOwnEngagements(runtime.store.getState()).find(({ id }) => getOfferTopic(id) === topic);
  // The process may have ended before the cache with this offer was stored.
  if (!findEngagement()) {
    await session.synchronizer.requestSync();
  }
  const engagement = findEngagement();
  if (!engagement) {
    throw new Error(`No engagement matches topic ${topic}`);
  }
  if (engagement.state === 'offered') {
    await (kind === 'accept'
      ? acceptOffer(runtime, engagement)
      : declineOffer(runtime, engagement, ''));
  }
}

async function runAction(runtime: Runtime, action: NotificationAction): Promise<void> {
  await runtime.ready;
  const session = runtime.sessions.findSession();
  if (!session) {
    return;
  }
  if (action.kind === 'stop_sharing') {
    // A withdrawal of consent applies, and is sent, even if it could not be stored.
    await Promise.allSettled([setSharingEnabled(runtime, false)]);
  } else {
    await answerOffer(runtime, session, action).catch(() =>
      session.pushInbox.repeatPush(action.topic, runtime.i18n.t('background.answerNotSaved')),
    );
  }
  await session.outbox.waitForUrgentUploads();
  await runtime.store.flushState();
}

/** Handles notification buttons, also in a process that the button itself has started. */
export function createActionHandler(runtime: Runtime): NotificationActionHandler {
  // Android can report the press that launches the app twice.
  const runningByTopic = new Map<string, Promise<void>>();
  return (action) => {
    const running =
      runningByTopic.get(action.topic) ??
      runAction(runtime, action).finally(() => runningByTopic.delete(action.topic));
    // Sharing may have been switched on again since the previous press.
    if (action.kind !== 'stop_sharing') {
      runningByTopic.set(action.topic, running);
    }
    return running;
  };
}
