import { rooms } from '@server/core/audience';

export function listDispatcherRooms(orgId: string): string[] {
  return [rooms.forRole(orgId, 'admin'), rooms.forRole(orgId, 'dispatcher')];
}
