import type { Coordinates } from '../../common/schemas.js';
import type { LngLat } from './routing.schemas.js';

export interface DriveCost {
  distanceM: number;
  timeS: number;
  isEstimate: boolean;
}

export interface Drive extends DriveCost {
  /** Starts at the origin and ends at the destination. */
  line: LngLat[];
}

/** The cost from an index of `origins` to an index of `destinations`. */
export type DriveMatrix = (originIndex: number, destinationIndex: number) => DriveCost;

/** Everything that trips need to know about roads. */
export interface RoutingEngine {
  getMatrix(origins: Coordinates[], destinations: Coordinates[]): Promise<DriveMatrix>;
  /** Returns one drive for each pair of consecutive `points`. */
  getDrives(points: Coordinates[]): Promise<Drive[]>;
}

export function toLngLat({ lng, lat }: Coordinates): LngLat {
  return [lng, lat];
}
