import { useTranslation } from 'react-i18next';

import type { Alert } from '@domain/alerts';
import { MINUTE_MS } from '@domain/time';

import { useRow, useRowTable } from '../rows/useRows';
import { useFormatters } from '../text/useFormatters';
import { useNow } from '../time/useNow';

/** "Deniz Aksoy · To Engine 1 · Today 14:02" */
export function useAlertByline({ sent_at, sent_by, team_id }: Alert): string {
  const { t } = useTranslation();
  const { formatClockTime, formatDay } = useFormatters();
  const nowMs = useNow(MINUTE_MS);
  const sender = useRow('members', sent_by);
  const teams = useRowTable('teams');
  return [
    sender?.full_name ?? t('common.formerMember'),
    team_id === null
      ? t('alerts.toEveryone')
      : t('alerts.toTeam', { team: teams[team_id]?.name ?? t('alerts.formerTeam') }),
    `${formatDay(sent_at, nowMs)} ${formatClockTime(sent_at)}`,
  ].join(' · ');
}
