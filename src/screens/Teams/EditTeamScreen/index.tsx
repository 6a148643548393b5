import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminGate } from '@/components/templates/AdminGate';
import { RowLoader } from '@/components/templates/RowLoader';
import type { ScreenProps } from '@/types/navigation';

import { TeamForm } from '../TeamForm';

export function EditTeamScreen({ route }: ScreenProps<'EditTeam'>): ReactElement {
  const { t } = useTranslation();
  const title = t('teams.edit');
  return (
    <AdminGate title={title}>
      {() => (
        <RowLoader collection="teams" id={route.params.teamId} title={title}>
          {(team) => <TeamForm team={team} title={title} />}
        </RowLoader>
      )}
    </AdminGate>
  );
}
