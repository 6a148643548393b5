import { randomUUID } from 'node:crypto';

import { postAlert } from '@/data/services/alerts';

import { ACCOUNTS } from './accounts';
import type { SeedEvent } from './seedContext';

export const ALERT_EVENTS: SeedEvent[] = [
  {
    minutesAgo: 12,
    run: ({ getSession }) =>
      postAlert(getSession(ACCOUNTS.deniz).api, {
        body: 'Gas cylinders are stored in the warehouse yard. Approach from the north gate only.',
        id: randomUUID(),
        level: 'warning',
      }),
  },
];
