import type { LocationError, LocationReading } from '../location';

/** The part of the W3C position that browsers and the phone library both provide. */
interface DevicePosition {
  coords: Pick<GeolocationCoordinates, 'accuracy' | 'heading' | 'latitude' | 'longitude' | 'speed'>;
  timestamp: number;
}

const PERMISSION_DENIED_CODE = 1;

export function toLocationError({ code }: { code: number }): LocationError {
  return code === PERMISSION_DENIED_CODE ? 'permission_denied' : 'unavailable';
}

export function toLocationReading({ coords, timestamp }: DevicePosition): LocationReading {
  return {
    accuracyMeters: coords.accuracy,
    headingDegrees: toKnownValue(coords.heading),
    lat: coords.latitude,
    lng: coords.longitude,
    speedMetersPerSecond: toKnownValue(coords.speed),
    // iOS reports fractional milliseconds.
    timestampMs: Math.round(timestamp),
  };
}

// An unknown heading or speed is -1 on iOS, and null or NaN in a browser.
function toKnownValue(value: null | number): null | number {
  return value !== null && value >= 0 ? value : null;
}
