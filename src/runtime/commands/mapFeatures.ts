import type { FeatureInput, FeaturePatch, MapFeature } from '@domain/mapFeatures';

import type { Runtime } from '../types';

export function addFeature({ sessions }: Runtime, input: FeatureInput): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('addFeature', input, input.label);
}

export function updateFeature(
  { sessions }: Runtime,
  { id, kind, label }: MapFeature,
  patch: FeaturePatch,
): Promise<void> {
  return sessions
    .getSession()
    .outbox.enqueueWrite('updateFeature', { id, kind, patch }, patch.label ?? label);
}

export function removeFeature(
  { sessions }: Runtime,
  { id, kind, label }: MapFeature,
): Promise<void> {
  return sessions.getSession().outbox.enqueueWrite('removeFeature', { id, kind }, label);
}
