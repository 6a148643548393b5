import type { Engagement } from '@domain/engagements';

import { listLatestOffers } from '../answers';

function buildEngagement(taskId: null | string, state: Engagement['state']) {
  return { member_id: 'elif', state, task_id: taskId } as Engagement;
}

test('a member who has only a task is listed', () => {
  const taskOffer = buildEngagement('roof', 'offered');
  expect(listLatestOffers([taskOffer])).toEqual([taskOffer]);
});

test('an offer of the operation takes precedence over a later task', () => {
  const operationOffer = buildEngagement(null, 'accepted');
  const taskOffer = buildEngagement('roof', 'declined');
  expect(listLatestOffers([operationOffer, taskOffer])).toEqual([operationOffer]);
});

test('an accepted task takes precedence over a later declined one', () => {
  const acceptedOffer = buildEngagement('roof', 'accepted');
  const declinedOffer = buildEngagement('water', 'declined');
  expect(listLatestOffers([acceptedOffer, declinedOffer])).toEqual([acceptedOffer]);
});
