import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/hooks/runtime/useAppSelector';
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
    engagementTitles: useAppSelector(
      (state) =>
        selectAcceptedEngagements(state).flatMap(
          (engagement) => selectEngagementSubject(state, engagement)?.title ?? [],
        ),
      shallowEqual,
    ),
    gps: useAppSelector((state) => state.deviceStatus.gps),
    locationPermission: useAppSelector((state) => state.deviceStatus.locationPermission),
    sharingState: useAppSelector(selectSharingState),
  };
}
