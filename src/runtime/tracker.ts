import { pickRecordingEngagement } from '@domain/engagements';
import { isAccurateEnough, isFixDue, type FixInput, type TimedCoordinates } from '@domain/fixes';
import { toTimestamp } from '@domain/time';
import { isPositionStale } from '@domain/units';
import type { LocationError, LocationPermission, LocationReading } from '@/platform/location';
import type { Unsubscribe } from '@/platform/types';
import type { RootState } from '@/store/createStore';
import {
  selectAcceptedEngagements,
  selectIsEnRoute,
  selectSharingState,
} from '@/store/selectors/sharing';
import { deviceStatusActions, type DeviceStatus } from '@/store/slices/deviceStatus';
import { watchSelector } from '@/store/watchSelector';

import { selectMonitoredZones, type HazardMonitor } from './hazardMonitor';
import { watchForwardSteps } from './outbox/forwardStep';
import type { Outbox } from './outbox/outbox';
import type { SessionContext } from './sessionContext';
import type { ClockMonitor } from './sync/clockMonitor';

const selectIsSharing = (state: RootState): boolean => selectSharingState(state) === 'sharing';

/** The permission that the watch runs under. Null while this device is not sharing. */
function selectWatchPermission(state: RootState): LocationPermission | null {
  return selectIsSharing(state) ? state.deviceStatus.locationPermission : null;
}

/**
 * Watches the device's location exactly while consent holds, and queues fixes on the cadence and
 * at the edges of hazard zones.
 */
export class Tracker {
  private lastQueued: null | TimedCoordinates = null;
  private latestFix: FixInput | null = null;
  private stopWatch: null | Unsubscribe = null;

  constructor(
    private readonly context: SessionContext,
    private readonly outbox: Outbox,
    private readonly clockMonitor: ClockMonitor,
    private readonly hazardMonitor: HazardMonitor,
  ) {
    context.addCleanup(
      watchSelector(context.store, selectWatchPermission, (permission) => {
        this.stopTracking();
        if (permission !== null) {
          this.startTracking(permission);
        }
      }),
    );
    context.addCleanup(
      watchSelector(context.store, selectMonitoredZones, () => {
        // A stale fix counts too: a member who went indoors has no newer one.
        if (hazardMonitor.updateStays(this.latestFix)) {
          this.lastQueued = null;
        }
      }),
    );
    // The last fix was stamped too late, and would postpone the next.
    watchForwardSteps(context, () => {
      this.lastQueued = null;
    });
    context.addCleanup(() => {
      this.stopTracking();
    });
  }

  /** The last accurate reading, queued or not. Null unless the member is sharing and it is fresh. */
  findLatestFix(): FixInput | null {
    const fix = this.latestFix;
    return fix && !isPositionStale(Date.parse(fix.recorded_at), this.context.clock.now())
      ? fix
      : null;
  }

  private handleError(error: LocationError): void {
    this.setStatus(
      error === 'permission_denied' ? { locationPermission: 'denied' } : { gps: 'unavailable' },
    );
  }

  private async handleReading(reading: LocationReading): Promise<void> {
    // Timers may not run in the background, and this reading needs the right offset.
    this.clockMonitor.checkClock();
    const state = this.context.store.getState();
    const engagement = pickRecordingEngagement(selectAcceptedEngagements(state));
    const recordedAtMs = Math.round(reading.timestampMs) + state.session.clockOffsetMs;
    if (
      !selectIsSharing(state) ||
      !engagement?.accepted_at ||
      recordedAtMs < Date.parse(engagement.accepted_at)
    ) {
      return;
    }
    if (!isAccurateEnough(reading.accuracyMeters)) {
      this.setStatus({ gps: 'inaccurate' });
      return;
    }

    const fix = toFixInput(reading, engagement.id, recordedAtMs);
    this.latestFix = fix;
    // The server learns of a crossing, and of its time, from this fix.
    const hasCrossedZoneEdge = this.hazardMonitor.updateStays(fix);
    const candidate = { lat: reading.lat, lng: reading.lng, recordedAtMs };
    // After the clock steps backward, the cadence would otherwise wait for it to catch up.
    const hasClockSteppedBack =
      this.lastQueued !== null && recordedAtMs < this.lastQueued.recordedAtMs;
    try {
      if (
        hasCrossedZoneEdge ||
        hasClockSteppedBack ||
        isFixDue(this.lastQueued, candidate, selectIsEnRoute(state))
      ) {
        this.lastQueued = candidate;
        await this.outbox.enqueueFix(fix);
      }
      this.setStatus({ gps: 'ok' });
    } catch {
      this.lastQueued = null;
      this.setStatus({ gps: 'storage_full' });
    }
  }

  private setStatus(status: Partial<DeviceStatus>): void {
    this.context.store.dispatch(deviceStatusActions.changed(status));
  }

  private startTracking(permission: LocationPermission): void {
    this.setStatus({ gps: 'searching' });
    this.stopWatch = this.context.platform.location.watchLocation({
      needsBackgroundUpdates: permission === 'background',
      onError: (error) => {
        this.handleError(error);
      },
      onReading: (reading) => void this.handleReading(reading),
    });
  }

  private stopTracking(): void {
    this.stopWatch?.();
    this.stopWatch = null;
    this.latestFix = null;
    this.lastQueued = null;
  }
}

function toFixInput(
  reading: LocationReading,
  engagementId: string,
  recordedAtMs: number,
): FixInput {
  return {
    accuracy_m: reading.accuracyMeters,
    engagement_id: engagementId,
    heading: reading.headingDegrees,
    lat: reading.lat,
    lng: reading.lng,
    recorded_at: toTimestamp(recordedAtMs),
    speed_mps: reading.speedMetersPerSecond,
  };
}
