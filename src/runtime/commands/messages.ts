import { toTimestamp } from '@domain/time';
import { selectChannelMessages, selectDraftText } from '@/store/selectors/messages';
import { selectReadOrdinals } from '@/store/selectors/unreadCounts';
import { messagingActions } from '@/store/slices/messaging';

import type { Runtime } from '../types';

export function sendMessage(
  { clock, platform, sessions }: Runtime,
  channelId: string,
  body: string,
): Promise<void> {
  const input = {
    body,
    channel_id: channelId,
    client_created_at: toTimestamp(clock.now()),
    id: platform.device.createUuid(),
  };
  return sessions.getSession().outbox.enqueueWrite('sendMessage', input, body);
}

/** Empties the draft synchronously, so a second tap sends nothing. Restores it if it cannot be stored. */
export async function sendMessageDraft(runtime: Runtime, channelId: string): Promise<void> {
  const { store } = runtime;
  const body = selectDraftText(store.getState(), channelId).trim();
  if (body === '') {
    return;
  }
  store.dispatch(messagingActions.draftChanged({ channelId, text: '' }));
  try {
    await sendMessage(runtime, channelId, body);
  } catch (error) {
    const text = body + selectDraftText(store.getState(), channelId);
    store.dispatch(messagingActions.draftChanged({ channelId, text }));
    throw error;
  }
}

/** Bypasses the Outbox: a read marker is not something that the member is waiting to send. */
export function markChannelRead({ store }: Runtime, channelId: string): Promise<void> {
  const state = store.getState();
  const lastMessage = selectChannelMessages(state, channelId).at(-1);
  if (lastMessage && lastMessage.ordinal > (selectReadOrdinals(state).get(channelId) ?? 0)) {
    store.dispatch(messagingActions.messageRead(lastMessage));
  }
  return Promise.resolve();
}
