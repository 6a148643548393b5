import type { Coordinates } from '@domain/geo';

import type { GpsRequest, GpsSample } from '../control/demoState';
import { readJsonFile, writeJsonFile } from '../host/jsonFile';
import { getStartPosition } from '../seed/accounts';
import type { StreetNetwork } from './streetNetwork';
import { Vehicle } from './vehicle';

/**
 * Where each member physically is. The frames' GPS and the simulated members both read it, so a
 * unit does not jump when a frame takes over its account, reloads, or the demo restarts.
 */
export class Fleet {
  private readonly vehiclesByEmail = new Map<string, Vehicle>();

  constructor(
    private readonly network: StreetNetwork,
    private readonly filePath: string,
  ) {
    const savedPositions = (readJsonFile(filePath) ?? []) as [string, Coordinates][];
    for (const [email, position] of savedPositions) {
      this.vehiclesByEmail.set(email, new Vehicle(network, position));
    }
  }

  resetVehicles(): void {
    this.vehiclesByEmail.clear();
    this.savePositions();
  }

  sampleGps({ destination, email }: GpsRequest): GpsSample {
    const vehicle =
      this.vehiclesByEmail.get(email) ?? new Vehicle(this.network, getStartPosition(email));
    this.vehiclesByEmail.set(email, vehicle);
    return vehicle.sampleGps(destination, Date.now());
  }

  savePositions(): void {
    const positions = [...this.vehiclesByEmail].map(([email, { position }]) => [email, position]);
    writeJsonFile(this.filePath, positions);
  }
}
