import { isNewReceipt, type Receipt } from '@domain/paging';
import { SECOND_MS } from '@domain/time';
import { postReceipt } from '@/data/services/paging';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { selectOffers } from '@/store/selectors/offers';
import { cacheActions } from '@/store/slices/cache';
import { watchSelector } from '@/store/watchSelector';

import { repeatDuringSession, type SessionContext } from '../sessionContext';

const RETRY_INTERVAL_MS = 5 * SECOND_MS;

/**
 * Reports which offers this device holds and has displayed. Receipts bypass the Outbox: each
 * offer's row shows what the server still lacks, also after a restart.
 */
export class OfferReceipts {
  private readonly inFlightKeys = new Set<string>();
  private readonly seenOfferIds = new Set<string>();

  constructor(private readonly context: SessionContext) {
    const sendReceipts = (): void => {
      this.sendMissingReceipts();
    };
    context.addCleanup(watchSelector(context.store, selectOffers, sendReceipts));
    context.addCleanup(watchSelector(context.store, selectIsOnlineAndActive, sendReceipts));
    repeatDuringSession(context, RETRY_INTERVAL_MS, sendReceipts);
  }

  markSeen(offerId: string): void {
    this.seenOfferIds.add(offerId);
    this.sendMissingReceipts();
  }

  private sendMissingReceipts(): void {
    const { platform, store } = this.context;
    if (!selectIsOnlineAndActive(store.getState())) {
      return;
    }
    for (const { engagement } of selectOffers(store.getState())) {
      const receipt: Receipt = {
        device: platform.device.kind,
        state: this.seenOfferIds.has(engagement.id) ? 'seen' : 'delivered',
      };
      if (isNewReceipt(engagement, receipt)) {
        void this.sendReceipt(engagement.id, receipt);
      }
    }
  }

  private async sendReceipt(offerId: string, receipt: Receipt): Promise<void> {
    const key = `${offerId}:${receipt.state}`;
    if (this.inFlightKeys.has(key)) {
      return;
    }
    this.inFlightKeys.add(key);
    try {
      const engagement = await postReceipt(this.context.api, offerId, receipt);
      this.context.store.dispatch(cacheActions.replyRowsReceived({ engagements: [engagement] }));
    } catch {
      // The row still lacks the receipt, so the next pass sends it again.
    } finally {
      this.inFlightKeys.delete(key);
    }
  }
}
