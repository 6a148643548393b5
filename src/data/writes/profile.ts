import type { ProfilePatch } from '@domain/members';

import { patchProfile } from '../services/profile';
import type { WriteDefinition } from './writeDefinition';

export const updateProfile: WriteDefinition<{ memberId: string; patch: ProfilePatch }> = {
  priority: 'urgent',
  withdrawsConsent: ({ patch }) => patch.sharing_enabled === false,
  listChangedIds: ({ memberId }) => [memberId],
  sendWrite: async (api, { patch }) => {
    const { member } = await patchProfile(api, patch);
    return { members: [member] };
  },
  applyOverlay: (rows, { memberId, patch }) => {
    Object.assign(rows.members[memberId] ?? {}, patch);
  },
};
