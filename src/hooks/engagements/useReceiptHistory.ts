import { useTranslation } from 'react-i18next';

import type { Engagement } from '@domain/engagements';
import { useFormatters } from '@/hooks/text/useFormatters';

import { describeReceipt } from './describeReceipt';

/** One line per receipt, such as "14:02 · delivered to phone". */
export function useReceiptHistory(engagement: Engagement | undefined): string[] {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  if (engagement === undefined) {
    return [];
  }
  if (engagement.state === 'offered' && engagement.delivered_at === null) {
    return [t('paging.notDelivered')];
  }
  return (['delivered', 'seen'] as const).flatMap((state) => {
    const receivedAt = engagement[`${state}_at`];
    const label = describeReceipt(t, engagement, state);
    return receivedAt === null ? [] : [`${formatClockTime(receivedAt)} · ${label}`];
  });
}
