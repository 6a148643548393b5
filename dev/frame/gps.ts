import { getTarget, type Coordinates } from '@domain/geo';
import { SECOND_MS } from '@domain/time';
import type { LocationObserver, LocationProvider } from '@/platform/location';
import type { AppStore, RootState } from '@/store/createStore';
import { selectCurrentMember } from '@/store/selectors/rows';
import {
  selectAcceptedEngagements,
  selectCurrentTask,
  selectEngagementSubject,
} from '@/store/selectors/sharing';

import { fetchGpsSample } from '../control/controlClient';
import type { DriveStatus } from '../control/demoState';
import type { FrameLink } from './frameLink';

const SAMPLE_INTERVAL_MS = SECOND_MS;

/** Drives to the target while the member is en route, or when the page asks for it. */
export class GpsStandIn implements LocationProvider {
  private readonly observers = new Set<LocationObserver>();

  constructor(private readonly link: FrameLink) {}

  startSampling(store: AppStore): void {
    const updateDrive = async (): Promise<void> => {
      this.reportDriveStatus(await this.takeSample(store.getState()));
    };
    setInterval(() => {
      updateDrive().catch(() => {
        for (const observer of this.observers) {
          observer.onError('unavailable');
        }
      });
    }, SAMPLE_INTERVAL_MS);
  }

  watchLocation(observer: LocationObserver): () => void {
    this.observers.add(observer);
    return () => {
      this.observers.delete(observer);
    };
  }

  private reportDriveStatus(driveStatus: DriveStatus): void {
    const frame = this.link.getState();
    if (frame.isDriveRequested && (driveStatus === 'arrived' || driveStatus === 'no_target')) {
      this.link.reportState({ driveStatus, isDriveRequested: false });
    } else if (driveStatus !== frame.driveStatus) {
      this.link.reportState({ driveStatus });
    }
  }

  private async takeSample(state: RootState): Promise<DriveStatus> {
    const email = selectCurrentMember(state)?.email;
    const target = selectTarget(state);
    if (!email || (target === null && this.observers.size === 0)) {
      return 'no_target';
    }
    const isDriving =
      this.link.getState().isDriveRequested || selectCurrentTask(state)?.status === 'en_route';
    const { hasArrived, reading } = await fetchGpsSample({
      destination: isDriving ? target : null,
      email,
    });
    for (const observer of this.observers) {
      if (this.link.getState().isLocationDenied) {
        observer.onError('permission_denied');
      } else {
        observer.onReading(reading);
      }
    }

    if (target === null) {
      return 'no_target';
    }
    if (hasArrived) {
      return 'arrived';
    }
    return isDriving ? 'driving' : 'parked';
  }
}

/** The current task's target or, without a task, an accepted operation's. */
function selectTarget(state: RootState): Coordinates | null {
  const [engagement] = selectAcceptedEngagements(state);
  const subject =
    selectCurrentTask(state) ?? (engagement && selectEngagementSubject(state, engagement));
  return subject ? getTarget(subject) : null;
}
