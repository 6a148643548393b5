import { fromLatLngPair } from '@domain/geo';
import { buildCorners, buildMarkerInput } from '@test/support/mapFeatures';

import { addDraftPoint } from '../featureDraft';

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
