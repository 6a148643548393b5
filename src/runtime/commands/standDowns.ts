import type { Push } from '@domain/pushes';

import type { Runtime } from '../types';

export async function confirmStandDown(
  { sessions, store }: Runtime,
  standDown: Push,
): Promise<void> {
  const { outbox, pushInbox } = sessions.getSession();
  // The stand-down for a refused Accept has the id of its Outbox item, which no retry can deliver.
  if (store.getState().outbox.items.some(({ id }) => id === standDown.id)) {
    await outbox.discardItem(standDown.id);
  }
  await pushInbox.dismissTopic(standDown.topic);
}
