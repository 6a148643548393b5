import {
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useRows } from '@/hooks/rows/useRows';
import { useRuntime } from '@/hooks/runtime/useRuntime';
import { loadLayerContent, type LayerContent } from '@/runtime/layerCache';
import type { Runtime } from '@/runtime/types';

import { useLayerSwitches } from './useLayerSwitches';

interface LayerDownload {
  retryDownload: () => void;
  status: 'cached' | 'failed' | 'loading' | 'uncached';
}

function createContentQuery(
  { platform, sessions }: Runtime,
  layerId: string,
): UseQueryOptions<LayerContent> {
  return {
    queryFn: () => loadLayerContent(sessions.getSession().api, platform.storage, layerId),
    queryKey: ['layerContent', layerId],
    staleTime: Infinity,
  };
}

function listLoadedContents(results: UseQueryResult<LayerContent>[]): LayerContent[] {
  return results.flatMap(({ data }) => data ?? []);
}

/** The loaded contents of the enabled layers. The array keeps its identity until they change. */
export function useLayerContents(): LayerContent[] {
  const runtime = useRuntime();
  const { enabledIds } = useLayerSwitches();
  const enabledLayers = useRows('layers').filter(({ id }) => enabledIds.includes(id));
  return useQueries({
    combine: listLoadedContents,
    queries: enabledLayers.map(({ id }) => createContentQuery(runtime, id)),
  });
}

export function useLayerDownload(layerId: string): LayerDownload {
  const { data, isError, refetch } = useQuery(createContentQuery(useRuntime(), layerId));
  const retryDownload = (): void => void refetch();
  if (data) {
    return { retryDownload, status: data.isCached ? 'cached' : 'uncached' };
  }
  return { retryDownload, status: isError ? 'failed' : 'loading' };
}
