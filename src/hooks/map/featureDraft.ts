import { getDistanceMeters, type Coordinates } from '@domain/geo';
import { POINT_LIMITS_BY_KIND, type FeatureKind, type MapFeature } from '@domain/mapFeatures';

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
