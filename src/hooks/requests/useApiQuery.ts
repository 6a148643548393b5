import { useQuery, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';

import type { ApiClient } from '@/data/apiClient';
import type { RequestError } from '@/data/requestError';

import { useRuntime } from '../runtime/useRuntime';

export interface ApiQuery<Reply> {
  data: Reply | undefined;
  error: null | RequestError;
  isLoading: boolean;
  refetch: () => void;
}

/** An online-only read of something that the store does not hold. It runs again on reconnecting. */
export function useApiQuery<Reply>(
  queryKey: QueryKey,
  fetchReply: (api: ApiClient) => Promise<Reply>,
  options?: Pick<
    UseQueryOptions<Reply, RequestError>,
    'enabled' | 'placeholderData' | 'refetchInterval' | 'staleTime'
  >,
): ApiQuery<Reply> {
  const { sessions } = useRuntime();
  const { data, error, isLoading, refetch } = useQuery<Reply, RequestError>({
    ...options,
    queryFn: () => fetchReply(sessions.getSession().api),
    queryKey,
  });
  return { data, error, isLoading, refetch: () => void refetch() };
}
