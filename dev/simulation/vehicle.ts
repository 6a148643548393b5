import { along } from '@turf/along';
import { length } from '@turf/length';
import type { Feature, LineString } from 'geojson';

import { fromGeoJsonPosition, getBearingDegrees, type Coordinates } from '@domain/geo';
import { SECOND_MS } from '@domain/time';

import type { GpsSample } from '../control/demoState';
import type { StreetNetwork } from './streetNetwork';

const SPEED_METERS_PER_SECOND = 13;
const ACCURACY_METERS = 8;

interface Trip {
  destination: Coordinates;
  lengthMeters: number;
  route: Feature<LineString>;
  startedAtMs: number;
}

export class Vehicle {
  private trip: null | Trip = null;

  constructor(
    private readonly network: StreetNetwork,
    public position: Coordinates,
  ) {}

  /** Moves the vehicle to where it is at `nowMs`. A new `destination` starts a trip; null parks it. */
  sampleGps(destination: Coordinates | null, nowMs: number): GpsSample {
    const previousPosition = this.position;
    this.trip = destination && this.getTrip(destination, nowMs);
    let hasArrived = false;
    if (this.trip !== null) {
      const drivenMeters = ((nowMs - this.trip.startedAtMs) / SECOND_MS) * SPEED_METERS_PER_SECOND;
      const { geometry } = along(this.trip.route, drivenMeters, { units: 'meters' });
      this.position = fromGeoJsonPosition(geometry.coordinates);
      hasArrived = drivenMeters >= this.trip.lengthMeters;
    }

    const isMoving = this.trip !== null && !hasArrived;
    return {
      hasArrived,
      reading: {
        ...this.position,
        accuracyMeters: ACCURACY_METERS,
        headingDegrees: isMoving ? getBearingDegrees(previousPosition, this.position) : null,
        speedMetersPerSecond: isMoving ? SPEED_METERS_PER_SECOND : 0,
        timestampMs: nowMs,
      },
    };
  }

  private getTrip(destination: Coordinates, nowMs: number): Trip {
    const { trip } = this;
    if (trip?.destination.lat === destination.lat && trip.destination.lng === destination.lng) {
      return trip;
    }
    const route: Feature<LineString> = {
      geometry: {
        coordinates: this.network.findPath(this.position, destination),
        type: 'LineString',
      },
      properties: {},
      type: 'Feature',
    };
    return {
      destination,
      lengthMeters: length(route, { units: 'meters' }),
      route,
      startedAtMs: nowMs,
    };
  }
}
