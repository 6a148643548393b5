import { createSelector } from '@reduxjs/toolkit';

import type { Alert, AlertReceipt } from '@domain/alerts';

import type { RootState } from '../createStore';
import { selectRows } from './rows';

export interface InboxAlert extends Alert {
  /** Undefined if the member was not a recipient, or acknowledged before the last snapshot. */
  receipt: AlertReceipt | undefined;
}

export interface UnreadAlert extends Alert {
  receipt: AlertReceipt;
}

export function isUnreadAlert(alert: InboxAlert): alert is UnreadAlert {
  return alert.receipt?.acknowledged_at === null;
}

/** Newest first. */
export const selectInboxAlerts = createSelector(
  [
    (state: RootState) => selectRows(state, 'alerts'),
    (state: RootState) => selectRows(state, 'alert_receipts'),
  ],
  (alerts, ownReceipts): InboxAlert[] => {
    const receiptByAlertId = new Map(ownReceipts.map((receipt) => [receipt.alert_id, receipt]));
    return alerts
      .map((alert) => ({ ...alert, receipt: receiptByAlertId.get(alert.id) }))
      .sort((a, b) => Date.parse(b.sent_at) - Date.parse(a.sent_at));
  },
);

export const selectUnreadAlerts = createSelector([selectInboxAlerts], (alerts) =>
  alerts.filter(isUnreadAlert),
);
