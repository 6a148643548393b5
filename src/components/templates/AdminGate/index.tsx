import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Organization } from '@domain/organizations';
import { AdminOnlyState } from '@/components/molecules/AdminOnlyState';
import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole, useOrganization } from '@/hooks/session/useCurrentMember';

type Props = { children: (organization: Organization) => ReactElement; title: string };

/** Renders `children` for an admin whose data has loaded, and otherwise the state that applies. */
export function AdminGate({ children, title }: Props): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const organization = useOrganization();
  const { lastSyncAt, status } = useConnection();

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
        {status === 'offline' ? (
          <ErrorState message={t('errors.no_connection')} />
        ) : (
          <SkeletonList />
        )}
      </AppScreen>
    );
  }
  return children(organization);
}
