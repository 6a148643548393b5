import { randomUUID } from 'node:crypto';

import { putLayer } from '@/data/services/layers';

import { ACCOUNTS } from './accounts';
import type { SeedEvent } from './seedContext';

const HYDRANT_CSV = `name,lat,lng
H-101,57.7022,11.9662
H-102,57.7034,11.9701
H-103,57.7021,11.9748
H-104,57.6996,11.9759
H-105,57.6978,11.9712
H-106,57.6985,11.9664
H-107,57.6972,11.9618
H-108,57.6951,11.9583
`;

export const LAYER_EVENTS: SeedEvent[] = [
  {
    minutesAgo: 100,
    run: ({ getSession }) =>
      putLayer(
        getSession(ACCOUNTS.deniz).api,
        {
          bytes: new TextEncoder().encode(HYDRANT_CSV).buffer,
          fileName: 'hydrants.csv',
          layerId: randomUUID(),
        },
        'Hydrants',
      ),
  },
];
