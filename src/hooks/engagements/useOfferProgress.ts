import { useTranslation } from 'react-i18next';

import type { Engagement } from '@domain/engagements';
import { getReceiptState } from '@domain/paging';
import { MINUTE_MS, SECOND_MS } from '@domain/time';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

import { describeReceipt } from './describeReceipt';

/** "delivered to phone, 0:42", with the time since the offer. Null unless it is unanswered. */
export function useOfferProgress(engagement: Engagement | undefined): null | string {
  const { t } = useTranslation();
  const { formatElapsedTime } = useFormatters();
  const isUnanswered = engagement?.state === 'offered';
  const nowMs = useNow(isUnanswered ? SECOND_MS : MINUTE_MS);
  if (!isUnanswered) {
    return null;
  }
  const state = getReceiptState(engagement);
  const progress =
    state === 'sent' ? t('paging.progress.sent') : describeReceipt(t, engagement, state);
  return `${progress}, ${formatElapsedTime(nowMs - Date.parse(engagement.offered_at))}`;
}
