import type { ReactElement } from 'react';

import type { Organization } from '@domain/organizations';
import { AdminOnlyState } from '@/components/molecules/AdminOnlyState';
import { FirstSyncState } from '@/components/organisms/FirstSyncState';
import { AppScreen } from '@/components/templates/AppScreen';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole, useOrganization } from '@/hooks/session/useCurrentMember';

type Props = { children: (organization: Organization) => ReactElement; title: string };

/** Renders `children` for an admin whose data has loaded, and otherwise the state that applies. */
export function AdminGate({ children, title }: Props): ReactElement {
  const isAdmin = useHasRole('admin');
  const organization = useOrganization();
  const { lastSyncAt } = useConnection();

  if (!isAdmin) {
    return (
      <AppScreen scrollable={false} title={title}>
        <AdminOnlyState />
      </AppScreen>
    );
  }
  if (lastSyncAt === null || organization === undefined) {
    return (
      <AppScreen scrollable={false} title={title}>
        <FirstSyncState />
      </AppScreen>
    );
  }
  return children(organization);
}
