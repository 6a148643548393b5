import { randomUUID } from 'node:crypto';

import type { Channel } from '@domain/messages';
import { toTimestamp } from '@domain/time';
import { fetchRowPage } from '@/data/services/collections';
import { postMessage, postReadMarker } from '@/data/services/messages';

import { ACCOUNTS, type DemoAccount } from './accounts';
import { STUCK_LIFT, WAREHOUSE_FIRE } from './incidents';
import type { SeedEvent } from './seedContext';
import { TEAMS } from './teams';

type SeedMessage = [minutesAgo: number, sender: DemoAccount, body: string];

const { ayse, cagla, deniz, elif, emre, gokhan, hakan, ipek, kemal, mert } = ACCOUNTS;

/** Each sender has also read the channel up to their own message. */
function createMessageEvents(
  isTargetChannel: (channel: Channel) => boolean,
  messages: SeedMessage[],
): SeedEvent[] {
  return messages.map(([minutesAgo, sender, body]) => ({
    minutesAgo,
    run: async ({ clock, getSession }) => {
      const { api } = getSession(sender);
      const { items: channels } = await fetchRowPage(api, 'channels', {});
      const channel = channels.find(isTargetChannel);
      if (channel === undefined) {
        throw new Error(`Account ${sender.email} has no access to the channel of "${body}"`);
      }
      const id = randomUUID();
      await postMessage(api, {
        body,
        channel_id: channel.id,
        client_created_at: toTimestamp(clock.now()),
        id,
      });
      await postReadMarker(api, id);
    },
  }));
}

export const MESSAGE_EVENTS: SeedEvent[] = [
  ...createMessageEvents(
    ({ kind }) => kind === 'org',
    [
      [95, ayse, 'Breathing apparatus checks are due before the end of this shift.'],
      [62, kemal, 'Roadworks on Södra Vägen tonight. Use Skånegatan instead.'],
    ],
  ),
  ...createMessageEvents(
    ({ name }) => name === TEAMS.engine1.name,
    [
      [74, hakan, 'The spare thermal camera is back in locker 2.'],
      [71, elif, 'Thanks. I put its batteries on charge.'],
    ],
  ),
  ...createMessageEvents(
    ({ ref_id }) => ref_id === STUCK_LIFT.id,
    [
      [31, gokhan, 'Both passengers are calm. We need the lift company to release the brake.'],
      [28, deniz, 'Their technician is about 40 minutes away.'],
    ],
  ),
  ...createMessageEvents(
    ({ ref_id }) => ref_id === WAREHOUSE_FIRE.id,
    [
      [16, deniz, 'The caller reports smoke from block B. One night guard may be inside.'],
      [12, emre, 'Copy. The tanker will use the east gate.'],
      [7, deniz, 'Wind is turning west. Keep clear of the loading bay.'],
      [4, mert, 'Ground floor of block B searched, nobody inside.'],
      [3, cagla, 'Found the gas valve. It is stiff, working on it.'],
      [0.8, ipek, 'On my way'],
    ],
  ),
];
