import type { CodeSignIn, Credentials, Registration, SessionGrant } from '@domain/auth';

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

export function postCodeRequest(api: ApiClient, email: string): Promise<unknown> {
  return api.sendRequest({ data: { email }, method: 'post', url: '/auth/code' });
}

export function postCodeLogin(api: ApiClient, data: CodeSignIn): Promise<SessionGrant> {
  return api.sendRequest({ data, method: 'post', url: '/auth/code/login' });
}
