import { useState } from 'react';

import type { Coordinates } from '@domain/geo';
import type { FeatureKind, MapFeature } from '@domain/mapFeatures';
import { useHasRole } from '@/hooks/session/useCurrentMember';

import { addDraftPoint, type FeatureDraft } from './featureDraft';

export interface MapTools {
  /** Without a draft, starts a new marker at `point`. */
  addPoint: (point: Coordinates) => void;
  closeDraft: () => void;
  /** Null while no tool is in use, and always for a field member. */
  draft: FeatureDraft | null;
  editFeature: (feature: MapFeature, step: FeatureDraft['step']) => void;
  setStep: (step: FeatureDraft['step']) => void;
  startFeature: (kind: FeatureKind) => void;
  undoPoint: () => void;
}

function createDraft(kind: FeatureKind): FeatureDraft {
  return { kind, points: [], step: 'points' };
}

/** The state of the marker and perimeter tools, independent of the layout that shows them. */
export function useMapTools(): MapTools {
  const isDispatcher = useHasRole('dispatcher');
  const [draft, setDraft] = useState<FeatureDraft | null>(null);
  if (draft !== null && !isDispatcher) {
    setDraft(null);
  }

  return {
    addPoint: (point) =>
      setDraft((current) => addDraftPoint(current ?? createDraft('marker'), point)),
    closeDraft: () => setDraft(null),
    draft,
    editFeature: (editedFeature, step) =>
      setDraft({ ...createDraft(editedFeature.kind), editedFeature, step }),
    setStep: (step) => setDraft((current) => current && { ...current, step }),
    startFeature: (kind) => setDraft(createDraft(kind)),
    undoPoint: () =>
      setDraft((current) => current && { ...current, points: current.points.slice(0, -1) }),
  };
}
