import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminOnlyState } from '@/components/molecules/AdminOnlyState';
import { AppScreen } from '@/components/templates/AppScreen';
import { useHasRole } from '@/hooks/session/useCurrentMember';
import type { ScreenProps } from '@/types/navigation';

import { MemberDetails } from './MemberDetails';

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = useHasRole('admin');
  const { memberId } = route.params;
  return (
    <AppScreen title={t('members.member')}>
      {isAdmin ? <MemberDetails key={memberId} memberId={memberId} /> : <AdminOnlyState />}
    </AppScreen>
  );
}
