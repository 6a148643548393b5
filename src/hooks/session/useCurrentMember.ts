import { hasRole, type Member, type Role } from '@domain/members';
import type { Organization } from '@domain/organizations';
import { selectCurrentMember, selectRow } from '@/store/selectors/rows';

import { useStoreSelector } from '../runtime/useStoreSelector';

/** Undefined while nobody is signed in. */
export function useCurrentMember(): Member | undefined {
  return useStoreSelector(selectCurrentMember);
}

export function useHasRole(minimumRole: Role): boolean {
  return useStoreSelector((state) => {
    const member = selectCurrentMember(state);
    return member !== undefined && hasRole(member, minimumRole);
  });
}

/** Undefined until the first sync, and for a member who is not active. */
export function useOrganization(): Organization | undefined {
  return useStoreSelector((state) =>
    selectRow(state, 'organizations', selectCurrentMember(state)?.org_id),
  );
}
