import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { useOrganization } from '@/hooks/session/useCurrentMember';

/** Unlike the organization's row, its name is also known to a member who is not active. */
export function useOrganizationName(): null | string {
  const profileName = useStoreSelector((state) => state.session.organizationName);
  return useOrganization()?.name ?? profileName;
}
