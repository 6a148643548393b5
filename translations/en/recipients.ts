export const recipients = {
  busy: 'Busy',
  busyCount: '{{busyCount}} busy',
  empty: 'Nobody to choose',
  emptyHint: 'Every active member has already been paged.',
  memberCount_one: '{{count}} member',
  memberCount_other: '{{count}} members',
  members: 'Members',
  noMatchHint: 'Check the spelling. Members who are inactive or already paged are not listed.',
  noTeam: 'No team',
  search: 'Search by name or team',
  teams: 'Teams',
};
