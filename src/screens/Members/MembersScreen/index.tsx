import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminGate } from '@/components/templates/AdminGate';
import { AppScreen } from '@/components/templates/AppScreen';

import { MemberList } from './MemberList';

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('members.title');
  return (
    <AdminGate title={title}>
      {() => (
        <AppScreen scrollable={false} title={title}>
          <MemberList />
        </AppScreen>
      )}
    </AdminGate>
  );
}
