import { shallowEqual } from 'react-redux';

import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import {
  selectAcceptedEngagements,
  selectEngagementSubject,
  selectSharingState,
  type SharingState,
} from '@/store/selectors/sharing';
import type { DeviceStatus } from '@/store/slices/deviceStatus';

interface SharingStatus extends Pick<DeviceStatus, 'gps' | 'locationPermission'> {
  /** The title of each accepted task and operation. */
  engagementTitles: string[];
  sharingState: SharingState;
}

export function useSharingStatus(): SharingStatus {
  return {
    engagementTitles: useStoreSelector(
      (state) =>
        selectAcceptedEngagements(state).flatMap(
          (engagement) => selectEngagementSubject(state, engagement)?.title ?? [],
        ),
      shallowEqual,
    ),
    gps: useStoreSelector((state) => state.deviceStatus.gps),
    locationPermission: useStoreSelector((state) => state.deviceStatus.locationPermission),
    sharingState: useStoreSelector(selectSharingState),
  };
}
