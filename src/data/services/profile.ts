import type { PasswordChange, Profile } from '@domain/auth';
import type { ProfilePatch } from '@domain/members';

import type { ApiClient } from '../apiClient';

export function fetchProfile(api: ApiClient): Promise<Profile> {
  return api.sendRequest({ url: '/me' });
}

export function patchProfile(api: ApiClient, data: ProfilePatch): Promise<Profile> {
  return api.sendRequest({ data, method: 'patch', url: '/me' });
}

export function deleteProfile(api: ApiClient): Promise<Profile> {
  return api.sendRequest({ method: 'delete', url: '/me' });
}

export function postPassword(api: ApiClient, data: PasswordChange): Promise<unknown> {
  return api.sendRequest({ data, method: 'post', url: '/me/password' });
}
