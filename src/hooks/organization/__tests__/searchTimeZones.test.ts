import { organizationPatchSchema } from '@domain/organizations';

import { searchTimeZones } from '../searchTimeZones';

test.each(['İSTANBUL', 'ızmır', ' ankara '])('%j finds Europe/Istanbul', (query) => {
  expect(searchTimeZones(query)).toMatchObject([{ id: 'Europe/Istanbul' }]);
});

test('the server accepts the zone that a search returns', () => {
  const [{ id }] = searchTimeZones('new york');
  expect(organizationPatchSchema.parse({ time_zone: id })).toEqual({
    time_zone: 'America/New_York',
  });
});
