import { randomUUID } from 'node:crypto';

import { getSuccessBody } from './apiClient';

export const HYDRANT_CSV = 'name,lat,lng\nÇarşı,57.7005,11.9705\nİskele,57.7015,11.9725\n';

export async function uploadLayer(server, member, body, { id = randomUUID(), ...query } = {}) {
  const search = new URLSearchParams({ name: 'hydrants.csv', ...query });
  const response = await fetch(`${server.url}/layers/${id}?${search}`, {
    body,
    headers: { Authorization: `Bearer ${member.token}` },
    method: 'PUT',
  });
  return { body: JSON.parse(await response.text()), status: response.status };
}

export async function createLayer(server, dispatcher) {
  return getSuccessBody(
    await uploadLayer(server, dispatcher, HYDRANT_CSV, { layer_name: 'Hydrants' }),
  );
}

export function buildHydrantCsv(rowCount) {
  const rows = Array.from(
    { length: rowCount },
    (_, index) =>
      `Hydrant ${index + 1},${57.7 + Math.sin(index) / 10},${11.97 + Math.cos(index * 7) / 10}`,
  );
  return ['name,lat,lng', ...rows].join('\n');
}
