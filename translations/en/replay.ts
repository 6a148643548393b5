export const replay = {
  gapsHint:
    'A track breaks where no position was recorded for 2 minutes. The unit then turns gray, with the time of its last position.',
  map: 'Map of the units’ tracks',
  noMap: 'Open the replay on a device that can show the map.',
  notices: {
    empty: 'There are no positions for this operation.',
    expired: 'Positions are deleted 30 days after a member’s part ends, so tracks may be missing.',
    truncated:
      'There are too many positions to replay, so some units are missing. Export the tracks to see them all.',
  },
  open: 'Replay on the map',
  pause: 'Pause',
  play: 'Play',
  speed: 'Playback speed',
  time: 'Replay time',
  title: 'Replay',
};
