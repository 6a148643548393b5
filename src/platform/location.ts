import type { Coordinates } from '@domain/geo';

export interface LocationReading extends Coordinates {
  accuracyMeters: number;
  headingDegrees: null | number;
  speedMetersPerSecond: null | number;
  /** When the position was measured, on the device's own clock. */
  timestampMs: number;
}

export type LocationError = 'permission_denied' | 'unavailable';

export interface LocationObserver {
  /** True only if the member has already granted background permission. */
  needsBackgroundUpdates: boolean;
  onError: (error: LocationError) => void;
  onReading: (reading: LocationReading) => void;
}

export interface LocationProvider {
  /**
   * Delivers a fresh reading as soon as possible and then every few seconds, also while the device
   * stands still. The caller applies the cadence. Returns the function that stops the watch.
   */
  watchLocation: (observer: LocationObserver) => () => void;
}

/** `foreground` allows positions only while the app is on screen. */
export type LocationPermission = 'background' | 'denied' | 'foreground' | 'undetermined';

/** The parts of a phone's location permission, which the member grants separately. */
export interface LocationGrants {
  background: boolean;
  foreground: boolean;
  precise: boolean;
}

export interface Permissions {
  /** Resolves null in a browser, whose permission has no parts. */
  getLocationGrants: () => Promise<LocationGrants | null>;
  getLocationPermission: () => Promise<LocationPermission>;
  /** Null where an app cannot open the settings that hold its permissions. */
  openSystemSettings: (() => Promise<void>) | null;
  requestLocationPermission: () => Promise<LocationPermission>;
}
