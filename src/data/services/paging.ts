import type { Engagement } from '@domain/engagements';
import type { Page } from '@domain/fields';
import type { OfferIds, Presence, Receipt } from '@domain/paging';

import type { ApiClient } from '../apiClient';

export function postReceipt(api: ApiClient, id: string, data: Receipt): Promise<Engagement> {
  return api.sendRequest({ data, method: 'post', url: `/engagements/${id}/receipt` });
}

export function postOfferRepeat(api: ApiClient, data: OfferIds): Promise<Page<Engagement>> {
  return api.sendRequest({ data, method: 'post', url: '/engagements/page-again' });
}

export function postOfferWithdrawal(api: ApiClient, data: OfferIds): Promise<Page<Engagement>> {
  return api.sendRequest({ data, method: 'post', url: '/engagements/withdraw' });
}

export function fetchPresence(api: ApiClient): Promise<Presence> {
  return api.sendRequest({ url: '/presence' });
}
