import { shallowEqual } from 'react-redux';

import type { Timestamp } from '@domain/fields';
import type { DeviceStatus } from '@/store/slices/deviceStatus';

import { useStoreSelector } from '../runtime/useStoreSelector';

interface Connection {
  /** Null until the first sync. Until then an empty list means "not loaded", not "none". */
  lastSyncAt: null | Timestamp;
  status: DeviceStatus['connection'];
}

export function useConnection(): Connection {
  return useStoreSelector(
    (state) => ({
      lastSyncAt: state.cache.replica.lastSyncAt,
      status: state.deviceStatus.connection,
    }),
    shallowEqual,
  );
}
