import type { Alert, AlertAcknowledgement, AlertInput, AlertReceipt } from '@domain/alerts';
import type { Page } from '@domain/fields';

import type { ApiClient } from '../apiClient';

export function postAlert(api: ApiClient, data: AlertInput): Promise<Alert> {
  return api.sendRequest({ data, method: 'post', url: '/alerts' });
}

export function postAlertAcknowledgement(
  api: ApiClient,
  id: string,
  data: AlertAcknowledgement,
): Promise<AlertReceipt> {
  return api.sendRequest({ data, method: 'post', url: `/alerts/${id}/acknowledge` });
}

export function postEvacuation(api: ApiClient, operationId: string, id: string): Promise<Alert> {
  return api.sendRequest({
    data: { id },
    method: 'post',
    url: `/operations/${operationId}/evacuate`,
  });
}

export function fetchAlertReceipts(
  api: ApiClient,
  id: string,
  params: { after: unknown },
): Promise<Page<AlertReceipt>> {
  return api.sendRequest({ params, url: `/alerts/${id}/receipts` });
}
