import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppScreen } from '@/components/templates/AppScreen';
import { RowLoader } from '@/components/templates/RowLoader';
import { DispatcherGate } from '@/screens/Dispatch/DispatcherGate';
import type { ScreenProps } from '@/types/navigation';

import { ReceiptList } from './ReceiptList';

export function AlertReceiptsScreen({ route }: ScreenProps<'AlertReceipts'>): ReactElement {
  const { t } = useTranslation();
  const { alertId } = route.params;
  const title = t('alerts.receipts.title');

  return (
    <DispatcherGate title={title}>
      <RowLoader collection="alerts" id={alertId} title={title}>
        {(alert) => (
          <RowLoader collection="alert_tallies" id={alertId} title={title}>
            {(tally) => (
              <AppScreen scrollable={false} title={title}>
                <ReceiptList alert={alert} tally={tally} />
              </AppScreen>
            )}
          </RowLoader>
        )}
      </RowLoader>
    </DispatcherGate>
  );
}
