import { onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAppSelector } from '../runtime/useAppSelector';

function createQueryClient(): QueryClient {
  // "always": offline, a call must fail with "No connection" rather than wait in silence.
  return new QueryClient({
    defaultOptions: {
      mutations: { networkMode: 'always' },
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        refetchOnWindowFocus: false,
        retry: false,
      },
    },
  });
}

/** The app's query client. It follows our connection status, and is emptied when a session ends. */
export function useSessionQueryClient(): QueryClient {
  const [queryClient] = useState(createQueryClient);
  const isOnline = useAppSelector((state) => state.deviceStatus.connection === 'online');
  const isSignedIn = useAppSelector((state) => state.session.phase === 'signed_in');
  useEffect(() => {
    onlineManager.setOnline(isOnline);
  }, [isOnline]);
  useEffect(() => {
    if (!isSignedIn) {
      queryClient.clear();
    }
  }, [isSignedIn, queryClient]);
  return queryClient;
}
