import type { OrganizationPatch } from '@domain/organizations';
import { patchOrganization, postJoinCode } from '@/data/services/organization';
import { useOnlineWrite, type OnlineWrite } from '@/hooks/requests/useOnlineWrite';

export function useOrganizationUpdate(): OnlineWrite<OrganizationPatch> {
  return useOnlineWrite(async (api, patch: OrganizationPatch) => ({
    organizations: [await patchOrganization(api, patch)],
  }));
}

export function useJoinCodeRotation(): OnlineWrite<undefined> {
  return useOnlineWrite(async (api) => ({ organizations: [await postJoinCode(api)] }));
}
