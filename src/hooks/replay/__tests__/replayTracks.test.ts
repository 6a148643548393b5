import { toTimestamp } from '@domain/time';

import { buildReplayTracks, listSegmentsUntil } from '../replayTracks';

const buildFixes = (member_id, seconds) =>
  seconds.map((second) => ({
    lat: 41,
    lng: 29,
    member_id,
    recorded_at: toTimestamp(second * 1000),
  }));
const toSeconds = (segments) =>
  segments.map((segment) => segment.map(({ timeMs }) => timeMs / 1000));

test('each member has one track', () => {
  const tracks = buildReplayTracks([...buildFixes('a', [0, 10]), ...buildFixes('b', [5])]);
  expect(tracks.map(({ memberId }) => memberId)).toEqual(['a', 'b']);
});

test('a gap of over two minutes splits a track', () => {
  const [track] = buildReplayTracks(buildFixes('a', [0, 60, 200, 210]));
  expect(toSeconds(track.segments)).toEqual([
    [0, 60],
    [200, 210],
  ]);
});

test('a time inside a gap ends the track at the last fix before it', () => {
  const [track] = buildReplayTracks(buildFixes('a', [0, 60, 200]));
  expect(toSeconds(listSegmentsUntil(track, 199_000))).toEqual([[0, 60]]);
});
