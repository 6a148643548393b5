import type { Task } from '../tasks';
import { toTimestamp } from '../time';
import { listUnitTimes } from '../unitTimes';

const TASK = {
  accepted_at: toTimestamp(10),
  created_at: toTimestamp(0),
  en_route_at: toTimestamp(60),
  finished_at: toTimestamp(1000),
  on_scene_at: toTimestamp(300),
} as Task;

test('each duration runs from one status to the next', () => {
  expect(listUnitTimes([TASK])).toMatchObject([{ onSceneMs: 700, travelMs: 240, turnoutMs: 60 }]);
});

test('a skipped status makes both adjacent durations null', () => {
  expect(listUnitTimes([{ ...TASK, en_route_at: null }])).toMatchObject([
    { onSceneMs: 700, travelMs: null, turnoutMs: null },
  ]);
});

test('a task that was not accepted is omitted', () => {
  expect(listUnitTimes([{ ...TASK, accepted_at: null }])).toEqual([]);
});
