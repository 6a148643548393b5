import { isNewReceipt, type Receipt } from '@domain/paging';
import { postReceipt } from '@/data/services/paging';

import { listOwnEngagements, type SimulatedSession } from './simulatedSession';

/** Sends a phone's receipt for each of the member's offers that is at least `delayMs` old. */
export async function sendReceipts(
  session: SimulatedSession,
  state: Receipt['state'],
  delayMs = 0,
): Promise<void> {
  const receipt: Receipt = { device: 'phone', state };
  for (const offer of listOwnEngagements(session)) {
    if (isNewReceipt(offer, receipt) && Date.now() - Date.parse(offer.offered_at) >= delayMs) {
      await postReceipt(session.api, offer.id, receipt);
    }
  }
}
