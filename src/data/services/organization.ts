import type { Organization, OrganizationPatch, PublicAddress } from '@domain/organizations';

import type { ApiClient } from '../apiClient';

export function patchOrganization(api: ApiClient, data: OrganizationPatch): Promise<Organization> {
  return api.sendRequest({ data, method: 'patch', url: '/organization' });
}

export function postJoinCode(api: ApiClient): Promise<Organization> {
  return api.sendRequest({ method: 'post', url: '/organization/join-code' });
}

export function fetchPublicAddress(api: ApiClient): Promise<PublicAddress> {
  return api.sendRequest({ url: '/organization/address' });
}
