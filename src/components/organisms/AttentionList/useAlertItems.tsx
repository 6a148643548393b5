import { UNCONFIRMED_ALERT_TTL_MS } from '@domain/alerts';
import { MINUTE_MS } from '@domain/time';
import { useRows, useRowTable } from '@/hooks/rows/useRows';
import { useNow } from '@/hooks/time/useNow';

import type { AttentionItem } from './attentionItem';
import { UnconfirmedAlertCard } from './UnconfirmedAlertCard';

export function useAlertItems(): AttentionItem[] {
  const nowMs = useNow(MINUTE_MS);
  const tallies = useRowTable('alert_tallies');
  const operations = useRowTable('operations');
  const currentAlerts = useRows('alerts').filter(
    ({ level, operation_id, sent_at }) =>
      level === 'critical' &&
      nowMs - Date.parse(sent_at) < UNCONFIRMED_ALERT_TTL_MS &&
      (operation_id === null || operations[operation_id]?.status === 'open'),
  );

  return currentAlerts.flatMap((alert): AttentionItem[] => {
    const { id, sent_at } = alert;
    const tally = tallies[id];
    if (!tally || tally.acknowledged_count === tally.recipient_count) {
      return [];
    }
    const card = <UnconfirmedAlertCard alert={alert} tally={tally} />;
    return [{ card, id, kind: 'unconfirmed_alert', since: sent_at }];
  });
}
