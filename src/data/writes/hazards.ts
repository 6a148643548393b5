import { postHazardAcknowledgement } from '../services/hazards';
import type { WriteDefinition } from './writeDefinition';

export const acknowledgeHazardEntry: WriteDefinition<{ id: string }> = {
  priority: 'normal',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id }) => ({
    hazard_entries: [await postHazardAcknowledgement(api, id)],
  }),
  applyOverlay: (rows, { id }, { queuedAt }) => {
    const entry = rows.hazard_entries[id];
    if (entry) {
      entry.acknowledged_at ??= queuedAt;
    }
  },
};
