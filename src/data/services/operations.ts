import type { Operation, OperationInput, OperationPatch, Recipients } from '@domain/operations';

import type { ApiClient } from '../apiClient';

export function postOperation(api: ApiClient, data: OperationInput): Promise<Operation> {
  return api.sendRequest({ data, method: 'post', url: '/operations' });
}

export function patchOperation(
  api: ApiClient,
  id: string,
  data: OperationPatch,
): Promise<Operation> {
  return api.sendRequest({ data, method: 'patch', url: `/operations/${id}` });
}

export function postRecipients(api: ApiClient, id: string, data: Recipients): Promise<Operation> {
  return api.sendRequest({ data, method: 'post', url: `/operations/${id}/recipients` });
}

export function postOperationClose(api: ApiClient, id: string): Promise<Operation> {
  return api.sendRequest({ method: 'post', url: `/operations/${id}/close` });
}
