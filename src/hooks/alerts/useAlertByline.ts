import { useTranslation } from 'react-i18next';

import { isEvacuation, type Alert } from '@domain/alerts';
import { MINUTE_MS } from '@domain/time';

import { useRow, useRowTable } from '../rows/useRows';
import { useFormatters } from '../text/useFormatters';
import { useNow } from '../time/useNow';

/** "Deniz Aksoy · To Engine 1 · Today 14:02" */
export function useAlertByline(alert: Alert): string {
  const { sent_at, sent_by, team_id } = alert;
  const { t } = useTranslation();
  const { formatClockTime, formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const sender = useRow('members', sent_by);
  const teams = useRowTable('teams');
  const channelAudience =
    team_id === null
      ? t('alerts.toEveryone')
      : t('alerts.toTeam', { team: teams[team_id]?.name ?? t('alerts.formerTeam') });
  return [
    sender?.full_name ?? t('common.formerMember'),
    isEvacuation(alert) ? t('alerts.toOperation') : channelAudience,
    `${formatDay(sent_at, nowMs)} ${formatClockTime(sent_at)}`,
  ].join(' · ');
}
