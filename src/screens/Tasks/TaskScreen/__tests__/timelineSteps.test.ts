import { listTimelineSteps } from '../timelineSteps';

const TIMESTAMP = '2027-01-08T14:00:00.000Z';

function describeSteps(overrides) {
  const task = {
    accepted_at: TIMESTAMP,
    created_at: TIMESTAMP,
    en_route_at: null,
    finished_at: null,
    on_scene_at: null,
    ...overrides,
  };
  return listTimelineSteps(task).map(({ state, status }) => `${status}: ${state}`);
}

it('distinguishes a skipped step from a pending one', () => {
  expect(describeSteps({ on_scene_at: TIMESTAMP, status: 'on_scene' })).toEqual([
    'offered: reached',
    'accepted: reached',
    'en_route: skipped',
    'on_scene: reached',
    'completed: pending',
  ]);
});

it('ends a cancelled task after the last step that it reached', () => {
  expect(describeSteps({ finished_at: TIMESTAMP, status: 'cancelled' })).toEqual([
    'offered: reached',
    'accepted: reached',
    'cancelled: aborted',
  ]);
});
