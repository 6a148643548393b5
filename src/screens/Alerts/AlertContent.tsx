import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isEvacuation, type Alert } from '@domain/alerts';
import { AppText } from '@/components/atoms/AppText';
import { AlertLevelIcon } from '@/components/molecules/AlertLevelIcon';
import { ListRow } from '@/components/molecules/ListRow';
import { useAlertByline } from '@/hooks/alerts/useAlertByline';
import { useAlertText } from '@/hooks/alerts/useAlertText';

type Props = { alert: Alert };

export function AlertContent({ alert }: Props): ReactElement {
  const { t } = useTranslation();
  const byline = useAlertByline(alert);
  const text = useAlertText(alert);

  return (
    <>
      <ListRow
        leading={<AlertLevelIcon level={alert.level} />}
        subtitle={byline}
        title={t(isEvacuation(alert) ? 'alerts.evacuation.order' : `alerts.levels.${alert.level}`)}
      />
      <AppText selectable variant="bodyLarge">
        {text}
      </AppText>
    </>
  );
}
