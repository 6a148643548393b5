import { onlineManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useStoreSelector } from '../runtime/useStoreSelector';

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
  const isOnline = useStoreSelector((state) => state.deviceStatus.connection === 'online');
  const isSignedIn = useStoreSelector((state) => state.session.phase === 'signed_in');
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
