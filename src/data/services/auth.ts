import type { Credentials, Registration, SessionGrant } from '@domain/auth';

import type { ApiClient } from '../apiClient';

export function postRegistration(api: ApiClient, data: Registration): Promise<SessionGrant> {
  return api.sendRequest({ data, method: 'post', url: '/auth/register' });
}

export function postLogin(api: ApiClient, data: Credentials): Promise<SessionGrant> {
  return api.sendRequest({ data, method: 'post', url: '/auth/login' });
}

export function postLogout(api: ApiClient): Promise<unknown> {
  return api.sendRequest({ method: 'post', url: '/auth/logout' });
}
