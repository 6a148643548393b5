import Plus from 'lucide-react-native/icons/plus';
import Truck from 'lucide-react-native/icons/truck';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@domain/teams';
import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { ColorDot } from '@/components/atoms/ColorDot';
import { EmptyState } from '@/components/molecules/EmptyState';
import { ListRow } from '@/components/molecules/ListRow';
import { AdminGate } from '@/components/templates/AdminGate';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRows } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

export function TeamsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { compareNames } = useFormatters();
  const teams = [...useRows('teams')].sort((a, b) => compareNames(a.name, b.name));
  const activeMembers = useRows('members').filter(({ status }) => status === 'active');

  function describeTeam({ id, station_lat }: Team): string {
    const count = activeMembers.filter(({ team_id }) => team_id === id).length;
    const station = t(station_lat === null ? 'teams.noStation' : 'teams.hasStation');
    return `${t('teams.memberCount', { count })} · ${station}`;
  }

  return (
    <AdminGate title={t('teams.title')}>
      {() => (
        <AppScreen
          footer={
            <Button
              icon={Plus}
              label={t('teams.new')}
              onPress={() => navigation.navigate('NewTeam')}
              size="large"
            />
          }
          title={t('teams.title')}
        >
          {teams.length === 0 && (
            <EmptyState hint={t('teams.emptyHint')} icon={Truck} title={t('teams.empty')} />
          )}
          {teams.map((team) => (
            <Card
              key={team.id}
              onPress={() => navigation.navigate('EditTeam', { teamId: team.id })}
            >
              <ListRow
                chevron
                leading={<ColorDot color={team.color} size={24} />}
                subtitle={describeTeam(team)}
                title={team.name}
              />
            </Card>
          ))}
        </AppScreen>
      )}
    </AdminGate>
  );
}
