/** Saturated mid-tones: 3:1 against the dark and the light map, and unlike a stale unit's grey. */
export const TEAM_COLORS = [
  { name: 'orange', value: '#E2560B' },
  { name: 'blue', value: '#2F7BF5' },
  { name: 'green', value: '#149644' },
  { name: 'purple', value: '#A352F5' },
  { name: 'gold', value: '#A87E00' },
  { name: 'pink', value: '#E63CA0' },
  { name: 'turquoise', value: '#0093AD' },
  { name: 'red', value: '#EB2F3C' },
] as const;
