import { randomUUID } from 'node:crypto';

import { createApiClient } from '@/data/apiClient';
import { postLogin } from '@/data/services/auth';
import { postSos } from '@/data/services/sos';

import { ACCOUNTS, DEMO_PASSWORD } from '../seed/accounts';

/** Raises an SOS as a simulated member who is on scene at the warehouse fire. */
export async function raiseSimulatedSos(serverUrl: string): Promise<void> {
  const credentials = { email: ACCOUNTS.mert.email, password: DEMO_PASSWORD };
  const { token } = await postLogin(createApiClient(serverUrl), credentials);
  await postSos(createApiClient(serverUrl, token), { id: randomUUID() });
}
