import Megaphone from 'lucide-react-native/icons/megaphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/atoms/Card';
import { CountBadge } from '@/components/atoms/CountBadge';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useUnreadAlerts } from '@/hooks/alerts/useAlerts';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

export function AlertsLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const count = useUnreadAlerts().length;
  return (
    <Card onPress={() => navigation.navigate('Alerts')} tone={count > 0 ? 'warning' : undefined}>
      <ListRow
        chevron
        leading={<IconTile icon={Megaphone} tone="warning" />}
        subtitle={count > 0 ? t('alerts.unread', { count }) : null}
        title={t('alerts.title')}
        trailing={<CountBadge count={count} />}
      />
    </Card>
  );
}
