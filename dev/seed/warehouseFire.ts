import { patchProfile } from '@/data/services/profile';

import { ACCOUNTS } from './accounts';
import {
  createAcceptEvent,
  createFixEvent,
  createOperationEvent,
  createTaskEvents,
} from './dispatchEvents';
import { defineTask, TANKER_REFILL, WAREHOUSE_FIRE, WATER_DELIVERY } from './incidents';
import type { SeedEvent } from './seedContext';

const { burak, cagla, can, elif, emre, ipek, mert, selin, zeynep } = ACCOUNTS;
const REPORTING_MEMBERS = [cagla, can, emre, ipek, mert, zeynep];

const SEARCH = defineTask(
  WAREHOUSE_FIRE,
  'Search block B',
  { lat: 57.7012, lng: 11.9692 },
  'The night guard is not accounted for. Start with the ground floor.',
);
const GAS_VALVE = defineTask(
  WAREHOUSE_FIRE,
  'Shut the gas valve',
  { lat: 57.6995, lng: 11.9722 },
  'The main valve is in the yard, behind the loading bay.',
);
const TRIAGE = defineTask(
  WAREHOUSE_FIRE,
  'Triage point',
  { lat: 57.6988, lng: 11.9688 },
  'Set up upwind, on Vasaplatsen.',
);
const ROOF_CHECK = defineTask(
  WAREHOUSE_FIRE,
  'Roof check',
  { lat: 57.7017, lng: 11.9716 },
  'Check whether the fire has spread to the roof of block A.',
);
const WATER_SUPPLY = defineTask(
  WAREHOUSE_FIRE,
  'Water supply, north gate',
  { lat: 57.7005, lng: 11.9705 },
  'Connect to the hydrant at the north gate and feed Engine 2.',
);

export const WAREHOUSE_FIRE_EVENTS: SeedEvent[] = [
  createOperationEvent(WAREHOUSE_FIRE, [...REPORTING_MEMBERS, burak, selin], 18),
  ...[...REPORTING_MEMBERS, burak, selin].map((account) => createAcceptEvent(account, 17.5)),
  ...createTaskEvents(
    mert,
    { ...SEARCH, type: 'rescue' },
    { accepted: 16.5, en_route: 16, offered: 17, on_scene: 11 },
  ),
  ...createTaskEvents(
    cagla,
    { ...GAS_VALVE, type: 'hazmat' },
    { accepted: 8.5, en_route: 8, offered: 9, on_scene: 4 },
  ),
  ...createTaskEvents(
    ipek,
    { ...TRIAGE, type: 'medical' },
    { accepted: 2.5, en_route: 1, offered: 3 },
  ),
  ...createTaskEvents(
    can,
    { ...ROOF_CHECK, priority: 2 },
    { accepted: 1.5, en_route: 0.5, offered: 2 },
  ),
  ...createTaskEvents(emre, WATER_DELIVERY, { accepted: 2, en_route: 1, offered: 2.5 }),
  ...createTaskEvents(zeynep, TANKER_REFILL, { accepted: 2, en_route: 1, offered: 2.5 }),
  {
    minutesAgo: 6,
    run: ({ getSession }) => patchProfile(getSession(selin).api, { sharing_enabled: false }),
  },
  // His last fix: the unit turns stale half a minute into the demo.
  createFixEvent(burak, 1.5),
  ...REPORTING_MEMBERS.map((account) => createFixEvent(account, 0.1)),
  ...createTaskEvents(elif, { ...WATER_SUPPLY, address: WAREHOUSE_FIRE.address }, { offered: 0 }),
];
