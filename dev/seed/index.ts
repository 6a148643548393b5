import { postLogout } from '@/data/services/auth';
import type { RunningServer } from '@server/app';

import type { DemoState } from '../control/demoState';
import type { DemoAccount } from './accounts';
import { ALERT_EVENTS } from './alerts';
import { BACKUP_REQUEST_EVENTS } from './backupRequests';
import { seedBrigade } from './brigade';
import { LAYER_EVENTS } from './layers';
import { MAP_FEATURE_EVENTS } from './mapFeatures';
import { MESSAGE_EVENTS } from './messages';
import { REPORT_EVENTS } from './reports';
import type { SeedClock } from './seedClock';
import type { SeedSession } from './seedContext';
import { STUCK_LIFT_EVENTS } from './stuckLift';
import { WAREHOUSE_FIRE_EVENTS } from './warehouseFire';

/** One entry for each topic's file. */
const SEED_EVENTS = [
  ...LAYER_EVENTS,
  ...MAP_FEATURE_EVENTS,
  ...MESSAGE_EVENTS,
  ...ALERT_EVENTS,
  ...BACKUP_REQUEST_EVENTS,
  ...REPORT_EVENTS,
  ...STUCK_LIFT_EVENTS,
  ...WAREHOUSE_FIRE_EVENTS,
];
const BRIGADE_AGE_MINUTES = 120;

export async function seedDemoData(
  server: RunningServer,
  clock: SeedClock,
): Promise<DemoState['dataset']> {
  clock.setMinutesAgo(BRIGADE_AGE_MINUTES);
  const { id, joinCode, sessions } = await seedBrigade(server);
  const getSession = (account: DemoAccount): SeedSession => {
    const session = sessions.get(account);
    if (session === undefined) {
      throw new Error(`Account ${account.email} is not in ACCOUNTS`);
    }
    return session;
  };

  for (const event of SEED_EVENTS.toSorted((a, b) => b.minutesAgo - a.minutesAgo)) {
    clock.setMinutesAgo(event.minutesAgo);
    await event.run({ clock, getSession });
  }
  clock.setMinutesAgo(0);
  await Promise.all([...sessions.values()].map(({ api }) => postLogout(api)));
  return { id, joinCode };
}
