import Building from 'lucide-react-native/icons/building';
import Truck from 'lucide-react-native/icons/truck';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { usePendingMemberCount } from '@/hooks/members/usePendingMemberCount';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useHasRole } from '@/hooks/session/useCurrentMember';

export function AdministrationSection(): null | ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const pendingCount = usePendingMemberCount();
  if (!isAdmin) {
    return null;
  }
  return (
    <Card>
      <ListRow
        leading={<IconTile icon={Users} tone={pendingCount > 0 ? 'warning' : 'accent'} />}
        onPress={() => navigation.navigate('Members')}
        subtitle={
          pendingCount > 0
            ? t('members.pendingCount', { count: pendingCount })
            : t('settings.membersHint')
        }
        title={t('members.title')}
      />
      <ListRow
        leading={<IconTile icon={Truck} />}
        onPress={() => navigation.navigate('Teams')}
        subtitle={t('teams.hint')}
        title={t('teams.title')}
      />
      <ListRow
        leading={<IconTile icon={Building} />}
        onPress={() => navigation.navigate('Organization')}
        subtitle={t('organization.hint')}
        title={t('organization.title')}
      />
    </Card>
  );
}
