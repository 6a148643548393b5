import type { ContactFrame } from '@domain/contact';
import { encodeFixFrame, type UnitPosition } from '@domain/fixFrames';
import type { Services } from '@server/core/context';
import { isChangeOf } from '@server/core/events';

import { FrameBuffer } from './frameBuffer';
import type { SocketServer } from './types';

const FIX_FRAME_INTERVAL_MS = 100;
const CONTACT_FRAME_INTERVAL_MS = 2000;

/** The room of an organization's active sockets whose map is on screen. */
export function getFixRoom(orgId: string): string {
  return `fixes:${orgId}`;
}

/** Sends each organization one `fix` and one `contact` frame per interval, each encoded once. */
export function startFixBroadcast(io: SocketServer, { clock, events }: Services): void {
  const positions = new FrameBuffer<UnitPosition>(FIX_FRAME_INTERVAL_MS, (orgId, items) => {
    io.to(getFixRoom(orgId)).emit('fix', encodeFixFrame(items, clock.now()));
  });
  const contacts = new FrameBuffer<ContactFrame[number]>(
    CONTACT_FRAME_INTERVAL_MS,
    (orgId, items) => {
      io.to(getFixRoom(orgId)).emit('contact', items);
    },
  );
  events.on('unitMoved', (orgId, memberId, position) => {
    positions.setItem(orgId, memberId, position);
  });
  events.on('unitContacted', (orgId, memberId, contact) => {
    contacts.setItem(orgId, memberId, contact);
  });

  // An item that is still waiting for its frame must not go out after consent has ended.
  events.on('rowChanged', (change) => {
    if (isChangeOf(change, 'units') && change.row.sharing_started_at === null) {
      positions.deleteItem(change.row.org_id, change.row.id);
      contacts.deleteItem(change.row.org_id, change.row.id);
    }
  });
}
