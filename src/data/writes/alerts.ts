import { buildAlert, type AlertInput } from '@domain/alerts';
import type { Timestamp } from '@domain/fields';

import { postAlert, postAlertAcknowledgement } from '../services/alerts';
import type { WriteDefinition } from './writeDefinition';

export const sendAlert: WriteDefinition<AlertInput> = {
  priority: 'urgent',
  isTimeSensitive: true,
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, input) => ({ alerts: [await postAlert(api, input)] }),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    rows.alerts[input.id] ??= buildAlert(input, author, queuedAt);
  },
};

export const acknowledgeAlert: WriteDefinition<{
  alertId: string;
  at: Timestamp;
  receiptId: string;
}> = {
  priority: 'urgent',
  listChangedIds: ({ receiptId }) => [receiptId],
  sendWrite: async (api, { alertId, at }) => ({
    alert_receipts: [await postAlertAcknowledgement(api, alertId, { at })],
  }),
  applyOverlay: (rows, { at, receiptId }) => {
    const receipt = rows.alert_receipts[receiptId];
    if (receipt) {
      receipt.acknowledged_at ??= at;
    }
  },
};
