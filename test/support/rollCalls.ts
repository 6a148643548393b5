import { randomUUID } from 'node:crypto';

import { getSuccessBody } from './apiClient';

export async function startRollCall(dispatcher, operation) {
  return getSuccessBody(
    await dispatcher.post('/roll-calls', { id: randomUUID(), operation_id: operation.id }),
  );
}

export async function orderEvacuation(dispatcher, operation, id = randomUUID()) {
  return getSuccessBody(await dispatcher.post(`/operations/${operation.id}/evacuate`, { id }));
}
