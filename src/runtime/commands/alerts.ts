import type { Alert, AlertInput, AlertReceipt } from '@domain/alerts';
import type { Operation } from '@domain/operations';
import { toTimestamp } from '@domain/time';

import type { Runtime } from '../types';

export function sendAlert(
  { platform, sessions }: Runtime,
  details: Omit<AlertInput, 'id'>,
): Promise<void> {
  const input = { ...details, id: platform.device.createUuid() };
  return sessions.getSession().outbox.enqueueWrite('sendAlert', input, input.body);
}

export function orderEvacuation(
  { i18n, platform, sessions }: Runtime,
  { id, title }: Operation,
): Promise<void> {
  const order = {
    body: i18n.t('alerts.evacuation.body', { title }),
    id: platform.device.createUuid(),
    operation: { id, title },
  };
  return sessions.getSession().outbox.enqueueWrite('orderEvacuation', order, title);
}

export function acknowledgeAlert(
  { clock, sessions }: Runtime,
  alert: Alert,
  receipt: AlertReceipt,
): Promise<void> {
  const payload = { alertId: alert.id, at: toTimestamp(clock.now()), receiptId: receipt.id };
  return sessions
    .getSession()
    .outbox.enqueueWrite('acknowledgeAlert', payload, alert.operation_title ?? alert.body);
}
