import type { CodeSignIn, Credentials, Registration, SessionGrant } from '@domain/auth';
import { MINUTE_MS } from '@domain/time';

import type { ApiClient } from '../apiClient';

// The server hashes a few passwords at a time, so a whole station signing in at once has to queue.
export const HASHING_TIMEOUT_MS = MINUTE_MS;

export function postRegistration(api: ApiClient, data: Registration): Promise<SessionGrant> {
  return api.sendRequest({
    data,
    method: 'post',
    timeout: HASHING_TIMEOUT_MS,
    url: '/auth/register',
  });
}

export function postLogin(api: ApiClient, data: Credentials): Promise<SessionGrant> {
  return api.sendRequest({ data, method: 'post', timeout: HASHING_TIMEOUT_MS, url: '/auth/login' });
}

export function postLogout(api: ApiClient): Promise<unknown> {
  return api.sendRequest({ method: 'post', url: '/auth/logout' });
}

export function postCodeRequest(api: ApiClient, email: string): Promise<unknown> {
  return api.sendRequest({ data: { email }, method: 'post', url: '/auth/code' });
}

export function postCodeLogin(api: ApiClient, data: CodeSignIn): Promise<SessionGrant> {
  return api.sendRequest({
    data,
    method: 'post',
    timeout: HASHING_TIMEOUT_MS,
    url: '/auth/code/login',
  });
}
