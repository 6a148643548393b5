import { useState, type ReactElement } from 'react';

import { CriticalAlert } from '@/components/organisms/CriticalAlert';
import { useUnreadAlerts } from '@/hooks/alerts/useAlerts';
import { useCommand } from '@/hooks/outbox/useCommand';

export function useCriticalAlertInterruption(): null | ReactElement {
  const acknowledgeAlert = useCommand('acknowledgeAlert');
  // A device that cannot store the acknowledgement must not stay blocked by the alert.
  const [dismissedIds, setDismissedIds] = useState<readonly string[]>([]);
  const alerts = useUnreadAlerts().filter(
    ({ id, level }) => level === 'critical' && !dismissedIds.includes(id),
  );
  // Oldest first, so that the instruction read last is the current one.
  const alert = alerts.at(-1);
  if (alert === undefined) {
    return null;
  }

  const dismissAlert = (): void => {
    setDismissedIds([...dismissedIds, alert.id]);
    void acknowledgeAlert(alert, alert.receipt);
  };

  return (
    <CriticalAlert
      alert={alert}
      key={alert.id}
      onDismiss={dismissAlert}
      remainingCount={alerts.length - 1}
    />
  );
}
