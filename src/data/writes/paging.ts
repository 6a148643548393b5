import type { OfferIds } from '@domain/paging';

import { postOfferRepeat, postOfferWithdrawal } from '../services/paging';
import { overlayEndedEngagements } from './endingOverlay';
import type { WriteDefinition } from './writeDefinition';

export const repeatOffers: WriteDefinition<OfferIds> = {
  priority: 'urgent',
  isTimeSensitive: true,
  listChangedIds: ({ ids }) => ids,
  sendWrite: async (api, offerIds) => {
    const { items } = await postOfferRepeat(api, offerIds);
    return { engagements: items };
  },
};

export const withdrawOffers: WriteDefinition<OfferIds> = {
  priority: 'urgent',
  listChangedIds: ({ ids }) => ids,
  sendWrite: async (api, offerIds) => {
    const { items } = await postOfferWithdrawal(api, offerIds);
    return { engagements: items };
  },
  applyOverlay: (rows, { ids }, { queuedAt }) => {
    for (const id of ids) {
      const offer = rows.engagements[id];
      if (offer?.state === 'offered') {
        overlayEndedEngagements(rows, [offer], 'offer_withdrawn', queuedAt);
      }
    }
  },
};
