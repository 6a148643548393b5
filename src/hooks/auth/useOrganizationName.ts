import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { useOrganization } from '@/hooks/session/useCurrentMember';

/** Unlike the organization's row, its name is also known to a member who is not active. */
export function useOrganizationName(): null | string {
  const profileName = useAppSelector((state) => state.session.organizationName);
  return useOrganization()?.name ?? profileName;
}
