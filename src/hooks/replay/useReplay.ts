import type { Operation } from '@domain/operations';
import { fetchReplayFixes } from '@/data/services/replay';

import { useApiQuery, type ApiQuery } from '../requests/useApiQuery';
import { useRuntime } from '../runtime/useRuntime';
import { buildReplayTracks, type ReplayTrack } from './replayTracks';

export interface Replay {
  isTruncated: boolean;
  loadedAtMs: number;
  tracks: ReplayTrack[];
}

export function useReplay({ id, status }: Operation): ApiQuery<Replay> {
  const { clock } = useRuntime();
  // `status` is in the key so that closing the operation loads its remaining fixes.
  return useApiQuery(['replay', id, status], async (api) => {
    const loadedAtMs = clock.now();
    const { items, next } = await fetchReplayFixes(api, id);
    return { isTruncated: next !== null, loadedAtMs, tracks: buildReplayTracks(items) };
  });
}
