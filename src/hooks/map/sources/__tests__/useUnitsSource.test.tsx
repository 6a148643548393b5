import { act, renderHook } from '@testing-library/react-native';

import { SECOND_MS } from '@domain/time';
import { STALE_AFTER_MS, type Unit } from '@domain/units';
import { COLORS_BY_SCHEME } from '@/assets/theme/colors';

import { useUnitsSource } from '../useUnitsSource';

const TEAM_COLOR = '#F97316';
const mockTables = {
  members: { elif: { full_name: 'Elif Kaya', team_id: 'engine' } },
  teams: { engine: { color: TEAM_COLOR } },
};

jest.mock('@/hooks/rows/useRows', () => ({ useRowTable: (name) => mockTables[name] }));
jest.mock('@/hooks/runtime/useRuntime', () => ({ useRuntime: () => ({ clock: Date }) }));
jest.useFakeTimers();

async function renderFreshUnit() {
  const units = [
    {
      id: 'elif',
      lat: 41,
      lng: 29,
      member_id: 'elif',
      recorded_at: new Date().toISOString(),
      sharing_enabled: true,
    } as Unit,
  ];
  const { result } = await renderHook(() => useUnitsSource(units));
  return result;
}

async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

test('a unit has its team color 2 minutes after its last fix', async () => {
  const source = await renderFreshUnit();

  await advanceTime(STALE_AFTER_MS);

  expect(source.current.data.features[0].properties.color).toBe(TEAM_COLOR);
});

test('a unit turns grey after 2 minutes with no new event', async () => {
  const source = await renderFreshUnit();

  await advanceTime(STALE_AFTER_MS + SECOND_MS);

  expect(source.current.data.features[0].properties.color).toBe(COLORS_BY_SCHEME.dark.stale);
});

test('a clock tick keeps the identity of the source while no unit becomes stale', async () => {
  const source = await renderFreshUnit();
  const initialSource = source.current;

  await advanceTime(5 * SECOND_MS);

  expect(source.current).toBe(initialSource);
});
