import type { Alert, AlertAcknowledgement, AlertInput, AlertReceipt } from '@domain/alerts';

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
