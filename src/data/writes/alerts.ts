import { buildAlert, buildEvacuation, type AlertInput, type EvacuationOrder } from '@domain/alerts';
import type { Timestamp } from '@domain/fields';
import { buildRollCall } from '@domain/rollCalls';

import { postAlert, postAlertAcknowledgement, postEvacuation } from '../services/alerts';
import type { WriteDefinition } from './writeDefinition';

export const sendAlert: WriteDefinition<AlertInput> = {
  priority: 'urgent',
  isTimeSensitive: true,
  listChangedIds: ({ id }) => [id],
  hasCreatedRow: (rows, { id }) => id in rows.alerts,
  sendWrite: async (api, input) => ({ alerts: [await postAlert(api, input)] }),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    rows.alerts[input.id] ??= buildAlert(input, author, queuedAt);
  },
};

export const orderEvacuation: WriteDefinition<EvacuationOrder> = {
  priority: 'urgent',
  hasSideEffects: true,
  isTimeSensitive: true,
  listChangedIds: ({ id }) => [id],
  hasCreatedRow: (rows, { id }) => id in rows.alerts,
  sendWrite: async (api, { id, operation }) => ({
    alerts: [await postEvacuation(api, operation.id, id)],
  }),
  applyOverlay: (rows, order, { author, queuedAt }) => {
    const { id, operation } = order;
    rows.alerts[id] ??= buildEvacuation(order, author, queuedAt);
    rows.roll_calls[id] ??= buildRollCall(
      { alert_id: id, id, operation_id: operation.id },
      author,
      queuedAt,
    );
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
