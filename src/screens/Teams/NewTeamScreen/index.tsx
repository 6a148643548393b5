import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdminGate } from '@/components/templates/AdminGate';

import { TeamForm } from '../TeamForm';

export function NewTeamScreen(): ReactElement {
  const { t } = useTranslation();
  const title = t('teams.new');
  return <AdminGate title={title}>{() => <TeamForm title={title} />}</AdminGate>;
}
