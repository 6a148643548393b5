import { getDistanceMeters, getTarget, type Coordinates } from '@domain/geo';
import { POINT_LIMITS_BY_KIND, type FeatureKind, type MapFeature } from '@domain/mapFeatures';
import type { Operation } from '@domain/operations';

/** A marker or perimeter that is being added or edited. */
export interface FeatureDraft {
  /** Undefined for a new feature. */
  editedFeature?: MapFeature;
  kind: FeatureKind;
  points: readonly Coordinates[];
  /** `points` takes presses on the map; `details` shows the form. */
  step: 'details' | 'points';
}

/** A press this close to the previous corner is the second half of a double tap. */
const MIN_CORNER_DISTANCE_METERS = 1;
const MAX_SCENE_DISTANCE_METERS = 2000;

export function addDraftPoint(draft: FeatureDraft, point: Coordinates): FeatureDraft {
  const { editedFeature, kind, points } = draft;
  if (kind === 'marker') {
    return { ...draft, points: [point], step: editedFeature ? 'points' : 'details' };
  }
  const lastPoint = points.at(-1);
  const isRepeat =
    lastPoint !== undefined && getDistanceMeters(lastPoint, point) < MIN_CORNER_DISTANCE_METERS;
  const isFull = points.length === POINT_LIMITS_BY_KIND.perimeter.maximum;
  return isRepeat || isFull ? draft : { ...draft, points: [...points, point] };
}

/**
 * A new perimeter belongs to the nearest operation at its scene, and so to that operation's record.
 * A marker belongs to none by default, since it is often permanent, such as a hydrant.
 */
export function findDefaultOperationId(
  { editedFeature, kind, points }: FeatureDraft,
  openOperations: readonly Operation[],
): null | string {
  if (editedFeature || kind === 'marker') {
    return editedFeature?.operation_id ?? null;
  }
  const [nearest] = openOperations
    .map((operation) => ({
      distanceMeters: Math.min(
        ...points.map((point) => getDistanceMeters(point, getTarget(operation))),
      ),
      id: operation.id,
    }))
    .filter(({ distanceMeters }) => distanceMeters <= MAX_SCENE_DISTANCE_METERS)
    .sort((a, b) => a.distanceMeters - b.distanceMeters);
  return nearest?.id ?? null;
}
