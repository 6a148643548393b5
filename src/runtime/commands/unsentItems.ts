import type { Runtime } from '../types';

/** Sends a refused item again, or confirms one that waited too long. */
export function retryUnsentItem({ sessions }: Runtime, itemId: string): Promise<void> {
  return sessions.getSession().outbox.retryItem(itemId);
}

export function discardUnsentItem({ sessions }: Runtime, itemId: string): Promise<void> {
  return sessions.getSession().outbox.discardItem(itemId);
}
