import fc from 'fast-check';

import { NO_RECIPIENTS, resolveMemberIds, toggleMember, toggleTeam } from '../recipientSelection';

const MEMBERS = [
  { id: 'a', team_id: 'engine' },
  { id: 'b', team_id: 'engine' },
  { id: 'c', team_id: 'rescue' },
  { id: 'd', team_id: null },
];

function applyToggle(recipients, option) {
  return typeof option === 'string'
    ? toggleTeam(recipients, option, MEMBERS)
    : toggleMember(recipients, option, MEMBERS);
}

const listSelectedIds = (toggles) => [
  ...resolveMemberIds(toggles.reduce(applyToggle, NO_RECIPIENTS), MEMBERS),
];

test('a member selected by name and by team counts once', () => {
  expect(listSelectedIds([MEMBERS[0], 'engine'])).toEqual(['a', 'b']);
});

test('deselecting a team deselects all its members', () => {
  expect(listSelectedIds([MEMBERS[0], 'engine', 'engine'])).toEqual([]);
});

test('toggling a member changes that member only, after any earlier toggles', () => {
  const toggleLists = fc.array(fc.constantFrom(...MEMBERS, 'engine', 'rescue'));
  fc.assert(
    fc.property(toggleLists, fc.constantFrom(...MEMBERS), (toggles, member) => {
      const before = listSelectedIds(toggles);
      const after = listSelectedIds([...toggles, member]);
      expect(MEMBERS.filter(({ id }) => before.includes(id) !== after.includes(id))).toEqual([
        member,
      ]);
    }),
    { seed: 1 },
  );
});
