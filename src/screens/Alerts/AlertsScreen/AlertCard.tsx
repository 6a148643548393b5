import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/atoms/Button';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { APPEARANCE_BY_ALERT_LEVEL } from '@/components/molecules/AlertLevelIcon';
import { AlertTallyLink } from '@/components/organisms/AlertTallyLink';
import { isUnreadAlert, type InboxAlert } from '@/hooks/alerts/useAlerts';
import { useCommand } from '@/hooks/outbox/useCommand';
import { useIsUnsent } from '@/hooks/outbox/useIsUnsent';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { AlertContent } from '../AlertContent';

type Props = { alert: InboxAlert };

export function AlertCard({ alert }: Props): ReactElement {
  const { t } = useTranslation();
  const acknowledgeAlert = useCommand('acknowledgeAlert');
  const isDispatcher = useHasRole('dispatcher');
  const isUnsent = useIsUnsent(alert.id);
  const isReceiptUnsent = useIsUnsent(alert.receipt?.id);
  const isUnread = isUnreadAlert(alert);

  return (
    <Card tone={isUnread ? APPEARANCE_BY_ALERT_LEVEL[alert.level].tone : undefined}>
      <AlertContent alert={alert} />
      {isDispatcher && !isUnsent && <AlertTallyLink alertId={alert.id} />}
      {(isUnsent || isReceiptUnsent) && (
        <InfoLine
          color="warning"
          icon={Clock}
          size="small"
          text={t(isUnsent ? 'common.unsent' : 'alerts.acknowledgementUnsent')}
        />
      )}
      {isUnread && (
        <Button
          label={t('alerts.acknowledge')}
          onPress={() => void acknowledgeAlert(alert, alert.receipt)}
          variant="secondary"
        />
      )}
    </Card>
  );
}
