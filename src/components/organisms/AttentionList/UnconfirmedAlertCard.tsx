import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Alert, AlertTally } from '@domain/alerts';
import { AppText } from '@/components/atoms/AppText';
import { AttentionCard } from '@/components/molecules/AttentionCard';
import { useAlertText } from '@/hooks/alerts/useAlertText';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { alert: Alert; tally: AlertTally };

export function UnconfirmedAlertCard({ alert, tally }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { formatClockTime } = useFormatters();
  const text = useAlertText(alert);

  return (
    <AttentionCard
      icon={OctagonAlert}
      onPress={() => navigation.navigate('AlertReceipts', { alertId: alert.id })}
      subtitle={`${t('alerts.receipts.progress', { ...tally })} · ${formatClockTime(alert.sent_at)}`}
      title={t('attention.kinds.unconfirmed_alert')}
      tone="warning"
    >
      <AppText numberOfLines={2}>{text}</AppText>
    </AttentionCard>
  );
}
