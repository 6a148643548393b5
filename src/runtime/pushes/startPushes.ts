import type { i18n as I18n } from 'i18next';

import { getOfferTopic } from '@domain/pushes';
import { MINUTE_MS } from '@domain/time';
import type { RootState } from '@/store/createStore';
import { selectCurrentMember } from '@/store/selectors/rows';
import { selectOwnEngagements } from '@/store/selectors/sharing';
import { watchSelector } from '@/store/watchSelector';

import { repeatDuringSession, type SessionContext } from '../sessionContext';
import type { Synchronizer } from '../sync/synchronizer';
import { PushInbox } from './pushInbox';
import { reportRefusedAccepts } from './refusedAccepts';

function selectIsSuspended(state: RootState): boolean {
  return selectCurrentMember(state)?.status === 'suspended';
}

/** Covers what the device knows without a withdrawal from the server, so that it works offline. */
function removeObsoletePushes(context: SessionContext, inbox: PushInbox): void {
  const { addCleanup, store } = context;
  addCleanup(
    watchSelector(store, selectOwnEngagements, (engagements) => {
      for (const { id } of engagements.filter(({ state }) => state !== 'offered')) {
        void inbox.dismissTopic(getOfferTopic(id));
      }
    }),
  );
  addCleanup(
    watchSelector(store, selectIsSuspended, (isSuspended) => {
      if (isSuspended) {
        void inbox.deleteOrganizationPushes();
      }
    }),
  );
  void inbox.deleteExpiredPushes();
  repeatDuringSession(context, MINUTE_MS, () => void inbox.deleteExpiredPushes());
}

/** Await this before the socket connects: the server then sends what the session has missed. */
export async function startPushes(
  context: SessionContext,
  i18n: I18n,
  synchronizer: Synchronizer,
): Promise<PushInbox> {
  const { addCleanup, platform, socket, store } = context;
  const inbox = new PushInbox(context, i18n);
  await inbox.loadPushes();
  removeObsoletePushes(context, inbox);
  reportRefusedAccepts(context, i18n, inbox);

  const gateway = platform.createPushGateway(socket);
  gateway.onMessage((message) => {
    if (message.kind === 'withdrawal') {
      return inbox.dismissTopic(message.topic);
    }
    if (message.push.category === 'account') {
      void synchronizer.requestSync();
    }
    return inbox.receivePush(message.push);
  });
  gateway.register(store.getState().session.deviceId);
  addCleanup(() => {
    gateway.unregister();
  });
  return inbox;
}
