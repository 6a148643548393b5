import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';

import { UNSYNCED_SEQ } from '@domain/fields';
import { fetchTimelineEntries } from '@/data/services/timeline';

import { useTimeline } from '../useTimeline';

const mockOperation = { seq: UNSYNCED_SEQ };
const mockRuntime = { sessions: { getSession: () => ({ subscribeToTimeline: jest.fn() }) } };

jest.mock('@/data/services/timeline');
jest.mock('@/hooks/rows/useRows', () => ({ useRow: () => mockOperation }));
jest.mock('@/hooks/runtime/useRuntime', () => ({ useRuntime: () => mockRuntime }));
jest.mock('@/hooks/runtime/useStoreSelector', () => ({ useStoreSelector: () => null }));

function renderUnsentTimeline() {
  mockOperation.seq = UNSYNCED_SEQ;
  jest.mocked(fetchTimelineEntries).mockReset().mockResolvedValue([]);
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  return renderHook(() => useTimeline('operation'), {
    wrapper: ({ children }) => (
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    ),
  });
}

test('the timeline of an unsent operation is not requested', () => {
  renderUnsentTimeline();

  expect(fetchTimelineEntries).not.toHaveBeenCalled();
});

test('the timeline loads once the server has stored the operation', async () => {
  const { rerender, result } = renderUnsentTimeline();

  mockOperation.seq = 1;
  rerender({});

  await waitFor(() => expect(result.current.data).toEqual([]));
});
