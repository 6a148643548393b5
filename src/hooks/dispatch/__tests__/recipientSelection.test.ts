import fc from 'fast-check';

import { NO_RECIPIENTS, resolveMemberIds, toggleMember, toggleTeam } from '../recipientSelection';

const MEMBERS = [
  { id: 'a', on_duty: true, team_id: 'engine' },
  { id: 'b', on_duty: true, team_id: 'engine' },
  { id: 'c', on_duty: true, team_id: 'rescue' },
  { id: 'd', on_duty: true, team_id: null },
  { id: 'e', on_duty: false, team_id: 'engine' },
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

test('a team skips its member who is off duty', () => {
  expect(listSelectedIds(['engine'])).toEqual(['a', 'b']);
});

test('a member who is off duty can be added by name to their selected team', () => {
  expect(listSelectedIds(['engine', MEMBERS[4]])).toEqual(['a', 'b', 'e']);
});
