import fc from 'fast-check';

import { buildThreadRows } from '../threadRows';

function buildMessage(ordinal, sentAt = new Date()) {
  return {
    body: 'Copy',
    channel_id: 'channel',
    client_created_at: sentAt.toISOString(),
    id: `message-${ordinal}`,
    ordinal,
    org_id: 'organization',
    sender_id: 'member',
    sent_at: sentAt.toISOString(),
    seq: ordinal,
  };
}

test('a gap ends at exactly the messages whose predecessor is missing', () => {
  fc.assert(
    fc.property(fc.subarray([1, 2, 3, 4, 5, 6, 7, 8]), (ordinals) => {
      const rows = buildThreadRows(
        ordinals.map((ordinal) => buildMessage(ordinal)),
        [],
      );
      expect(rows.flatMap(({ gapEndOrdinal }) => gapEndOrdinal ?? [])).toEqual(
        ordinals.filter((ordinal) => ordinal > 1 && !ordinals.includes(ordinal - 1)),
      );
    }),
    { seed: 1 },
  );
});

test('a new day starts at local midnight', () => {
  const times = ['2027-01-07T23:58', '2027-01-07T23:59', '2027-01-08T00:00'];
  const rows = buildThreadRows(
    times.map((time, index) => buildMessage(index + 1, new Date(time))),
    [],
  );
  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});
