import type { Sos, SosClearance, SosInput } from '@domain/sos';
import type { SosSharing } from '@domain/sosTasks';
import type { Task } from '@domain/tasks';
import { SECOND_MS } from '@domain/time';

import type { ApiClient } from '../apiClient';

/** Short, so that a request on a dead connection does not delay the next attempt. */
const SOS_TIMEOUT_MS = 8 * SECOND_MS;

export function postSos(api: ApiClient, data: SosInput): Promise<Sos> {
  return api.sendRequest({ data, method: 'post', timeout: SOS_TIMEOUT_MS, url: '/sos' });
}

export function postSosSharing(api: ApiClient, id: string, data: SosSharing): Promise<Task> {
  return api.sendRequest({
    data,
    method: 'post',
    timeout: SOS_TIMEOUT_MS,
    url: `/sos/${id}/share`,
  });
}

export function postSosAcknowledgement(api: ApiClient, id: string): Promise<Sos> {
  return api.sendRequest({ method: 'post', url: `/sos/${id}/acknowledge` });
}

export function postSosClearance(api: ApiClient, id: string, data: SosClearance): Promise<Sos> {
  return api.sendRequest({ data, method: 'post', url: `/sos/${id}/clear` });
}
