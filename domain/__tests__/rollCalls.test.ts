import { listParticipantIds } from '../rollCalls';
import { MINUTE_MS, toTimestamp } from '../time';

const OFFERED = { accepted_at: null, ended_at: null, member_id: 'elif', seq: 1, state: 'offered' };
const ACCEPTED = { ...OFFERED, accepted_at: toTimestamp(0), state: 'accepted' };

function buildEnded(end_reason, minute) {
  return { ...ACCEPTED, end_reason, ended_at: toTimestamp(minute * MINUTE_MS), state: 'ended' };
}

test.each([
  ['accepted the operation and a task', [ACCEPTED, ACCEPTED]],
  ['completed their task', [buildEnded('task_completed', 1)]],
  ['had their accepted task cancelled', [buildEnded('task_cancelled', 1)]],
  ['left a task but not the operation', [ACCEPTED, buildEnded('left', 1)]],
  ['left, returned and completed a task', [buildEnded('task_completed', 2), buildEnded('left', 1)]],
])('a member who %s is a participant', (_description, engagements) => {
  expect(listParticipantIds(engagements)).toEqual(['elif']);
});

test.each([
  ['has not answered the offer', [OFFERED]],
  ['had an unanswered task cancelled', [{ ...buildEnded('task_cancelled', 1), accepted_at: null }]],
  ['completed a task and then left', [buildEnded('left', 2), buildEnded('task_completed', 1)]],
  ['was suspended', [buildEnded('suspended', 1)]],
])('a member who %s is not a participant', (_description, engagements) => {
  expect(listParticipantIds(engagements)).toEqual([]);
});
