import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/molecules/ErrorState';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { AppScreen } from '@/components/templates/AppScreen';
import { useConnection } from '@/hooks/session/useConnection';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { AdminOnlyState } from '../AdminOnlyState';
import { MemberList } from './MemberList';

function MembersContent(): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const { lastSyncAt, status } = useConnection();

  if (!isAdmin) {
    return <AdminOnlyState />;
  }
  if (lastSyncAt === null) {
    return status === 'offline' ? (
      <ErrorState message={t('errors.no_connection')} />
    ) : (
      <SkeletonList />
    );
  }
  return <MemberList />;
}

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <AppScreen scrollable={false} title={t('members.title')}>
      <MembersContent />
    </AppScreen>
  );
}
