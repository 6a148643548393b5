export const units = {
  button: 'Units: {{unitCount}}',
  count_one: '{{count}} unit',
  count_other: '{{count}} units',
  empty: 'No units',
  emptyHint: 'Members appear here once they accept an operation or a task.',
  eta: 'ETA {{eta}}',
  lastFix: 'Last position {{time}} · {{age}}',
  noTask: 'No task',
  noTeam: 'No team',
  openTask: 'Open task',
  positionState: { no_position: 'No position yet', sharing_off: 'Sharing off', stale: 'Stale' },
  title: 'Units',
};
