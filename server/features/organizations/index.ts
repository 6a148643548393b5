import type { Collection } from '@server/core/collection';

export const organizationsCollection: Collection<'organizations'> = {
  name: 'organizations',
  audience: { kind: 'organization' },
  presentRow: (organization, { role }) =>
    role === 'admin' ? organization : { ...organization, join_code: null },
  snapshot: { condition: 'TRUE', recentCount: 0 },
  sortColumn: 'created_at',
};
