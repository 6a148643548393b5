import { useTranslation } from 'react-i18next';

import type { EtaFields } from '@domain/eta';
import { useFormatters } from '@/hooks/text/useFormatters';

/** "1.8 km · ETA 3 min", or null if `etaFields` holds no ETA. */
export function useTravelSummary(etaFields: EtaFields | undefined): null | string {
  const { t } = useTranslation();
  const { formatDistance, formatEta } = useFormatters();
  const eta = etaFields && formatEta(etaFields);

  return eta && etaFields.eta_distance_m !== null
    ? `${formatDistance(etaFields.eta_distance_m)} · ${t('units.eta', { eta })}`
    : null;
}
