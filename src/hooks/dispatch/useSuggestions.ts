import type { Coordinates } from '@domain/geo';
import type { Suggestion } from '@domain/suggestions';
import { SECOND_MS } from '@domain/time';
import { fetchSuggestions } from '@/data/services/suggestions';
import { useIsScreenVisible } from '@/hooks/navigation/useIsScreenVisible';
import { useApiQuery } from '@/hooks/requests/useApiQuery';
import { useConnection } from '@/hooks/session/useConnection';

const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

interface SuggestionQuery {
  isLoading: boolean;
  /** Best first. Null without a target, while loading, offline and after a failed request. */
  suggestions: null | readonly Suggestion[];
}

/** For dispatchers only. */
export function useSuggestions(target: Coordinates | null): SuggestionQuery {
  const isOnline = useConnection().status === 'online';
  const isVisible = useIsScreenVisible();
  const { data, error, isLoading } = useApiQuery(
    ['suggestions', target],
    async (api) => (target ? await fetchSuggestions(api, target) : null),
    {
      enabled: target !== null && isOnline && isVisible,
      refetchInterval: REFETCH_INTERVAL_MS,
      staleTime: 0,
    },
  );
  return { isLoading, suggestions: isOnline && error === null && data ? data.items : null };
}
