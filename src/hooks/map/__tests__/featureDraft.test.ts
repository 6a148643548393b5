import { fromLatLngPair } from '@domain/geo';
import type { Operation } from '@domain/operations';
import { START } from '@test/support/apiClient';
import { buildCorners, buildMarkerInput } from '@test/support/mapFeatures';

import { addDraftPoint, findDefaultOperationId } from '../featureDraft';

const POINTS = buildCorners(51).map(fromLatLngPair);

function buildDraft(kind, pointCount, editedFeature?) {
  return { editedFeature, kind, points: POINTS.slice(0, pointCount), step: 'points' };
}

test('a perimeter takes its 50th point', () => {
  expect(addDraftPoint(buildDraft('perimeter', 49), POINTS[49]).points).toHaveLength(50);
});

test('a perimeter ignores a 51st point', () => {
  const draft = buildDraft('perimeter', 50);
  expect(addDraftPoint(draft, POINTS[50])).toBe(draft);
});

test('a perimeter ignores a repeat of its last point', () => {
  const draft = buildDraft('perimeter', 2);
  expect(addDraftPoint(draft, POINTS[1])).toBe(draft);
});

test("a new marker's point opens the details step", () => {
  expect(addDraftPoint(buildDraft('marker', 0), POINTS[0]).step).toBe('details');
});

test("a moved marker's point replaces the previous one", () => {
  expect(addDraftPoint(buildDraft('marker', 1, buildMarkerInput()), POINTS[1])).toMatchObject({
    points: [POINTS[1]],
    step: 'points',
  });
});

describe('the default operation', () => {
  const buildOperation = (id, latitudeOffset) =>
    ({ id, target_lat: START.lat + latitudeOffset, target_lng: START.lng }) as Operation;
  const operations = [buildOperation('near', 0.015), buildOperation('nearest', 0)];

  test('of a new perimeter is the nearest one', () => {
    expect(findDefaultOperationId(buildDraft('perimeter', 50), operations)).toBe('nearest');
  });

  test('of a new perimeter is none if each is over 2 km away', () => {
    expect(
      findDefaultOperationId(buildDraft('perimeter', 50), [buildOperation('far', 0.03)]),
    ).toBeNull();
  });

  test('of a new marker is none', () => {
    expect(findDefaultOperationId(buildDraft('marker', 1), operations)).toBeNull();
  });

  test.each([null, 'near'])('of an edited perimeter stays %s', (operation_id) => {
    expect(findDefaultOperationId(buildDraft('perimeter', 50, { operation_id }), operations)).toBe(
      operation_id,
    );
  });
});
