import { UNSYNCED_SEQ } from '@domain/fields';
import type { FeatureInput, FeatureKind, FeaturePatch } from '@domain/mapFeatures';

import { deleteFeature, patchFeature, postFeature } from '../services/mapFeatures';
import type { WriteDefinition } from './writeDefinition';

/** `kind` names the write in the list of unsent items. */
interface FeatureReference {
  id: string;
  kind: FeatureKind;
}

export const addFeature: WriteDefinition<FeatureInput> = {
  priority: 'normal',
  listChangedIds: ({ id }) => [id],
  listReferencedIds: ({ operation_id }) => [operation_id],
  hasCreatedRow: (rows, { id }) => id in rows.features,
  sendWrite: async (api, input) => ({ features: [await postFeature(api, input)] }),
  applyOverlay: (rows, input, { author, queuedAt }) => {
    rows.features[input.id] ??= {
      ...input,
      address: input.address ?? null,
      created_at: queuedAt,
      created_by: author.id,
      deleted_at: null,
      icon: input.icon ?? null,
      is_hazard: input.is_hazard ?? false,
      operation_id: input.operation_id ?? null,
      org_id: author.org_id,
      seq: UNSYNCED_SEQ,
    };
  },
};

export const updateFeature: WriteDefinition<FeatureReference & { patch: FeaturePatch }> = {
  priority: 'normal',
  listChangedIds: ({ id }) => [id],
  listReferencedIds: ({ patch }) => [patch.operation_id],
  sendWrite: async (api, { id, patch }) => ({ features: [await patchFeature(api, id, patch)] }),
  applyOverlay: (rows, { id, patch }) => {
    Object.assign(rows.features[id] ?? {}, patch);
  },
};

export const removeFeature: WriteDefinition<FeatureReference> = {
  priority: 'normal',
  listChangedIds: ({ id }) => [id],
  sendWrite: async (api, { id }) => ({ features: [await deleteFeature(api, id)] }),
  applyOverlay: (rows, { id }, { queuedAt }) => {
    Object.assign(rows.features[id] ?? {}, { deleted_at: queuedAt });
  },
};
