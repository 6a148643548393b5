import { useTranslation } from 'react-i18next';

import type { Suggestion } from '@domain/suggestions';
import { SECOND_MS } from '@domain/time';
import { isPositionStale } from '@domain/units';
import { useFormatters } from '@/hooks/text/useFormatters';
import { useNow } from '@/hooks/time/useNow';

const AGE_REFRESH_INTERVAL_MS = 5 * SECOND_MS;

/** "5 min · from station", or "3 min · live, 8 s ago". Null without an ETA. */
export function useSuggestionSummary(suggestion: Suggestion | undefined): null | string {
  const { t } = useTranslation();
  const { formatAge, formatEta } = useFormatters();
  const nowMs = useNow(AGE_REFRESH_INTERVAL_MS);
  const eta = suggestion ? formatEta(suggestion) : null;
  if (suggestion === undefined || eta === null) {
    return null;
  }
  if (suggestion.recorded_at === null) {
    return t('suggestions.fromStation', { eta });
  }
  const recordedAtMs = Date.parse(suggestion.recorded_at);
  const age = formatAge(nowMs - recordedAtMs);
  return isPositionStale(recordedAtMs, nowMs)
    ? t('suggestions.fromStalePosition', { age, eta })
    : t('suggestions.fromLivePosition', { age, eta });
}
