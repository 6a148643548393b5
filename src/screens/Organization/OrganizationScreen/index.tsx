import Globe from 'lucide-react-native/icons/globe';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { AdminGate } from '@/components/templates/AdminGate';
import { AppScreen } from '@/components/templates/AppScreen';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { formatTimeZone } from '@/hooks/organization/searchTimeZones';

import { InviteCard } from './InviteCard';
import { NameCard } from './NameCard';

export function OrganizationScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const title = t('organization.title');
  return (
    <AdminGate title={title}>
      {(organization) => (
        <AppScreen title={title}>
          <NameCard key={organization.name} name={organization.name} />
          <InviteCard organization={organization} />
          <Card>
            <ListRow
              leading={<IconTile icon={MapIcon} />}
              onPress={() => navigation.navigate('HomeView')}
              subtitle={t(
                organization.home_lat === null
                  ? 'organization.homeView.unset'
                  : 'organization.homeView.summary',
              )}
              title={t('organization.homeView.title')}
            />
            <ListRow
              leading={<IconTile icon={Globe} />}
              onPress={() => navigation.navigate('TimeZone')}
              subtitle={formatTimeZone(organization.time_zone)}
              title={t('organization.timeZone.title')}
            />
          </Card>
        </AppScreen>
      )}
    </AdminGate>
  );
}
