import { useTranslation } from 'react-i18next';

import { isEvacuation, type Alert } from '@domain/alerts';

/** An evacuation order is shown in the reader's language, and any other alert as it was typed. */
export function useAlertText(alert: Alert): string {
  const { t } = useTranslation();
  return isEvacuation(alert)
    ? t('alerts.evacuation.body', { title: alert.operation_title })
    : alert.body;
}
