export interface Coordinates {
  lat: number;
  lng: number;
}

/** In degrees. `west` exceeds `east` when the box crosses the antimeridian. */
export type BoundingBox = [west: number, south: number, east: number, north: number];

export interface Position extends Coordinates {
  accuracyM: number;
  timestampMs: number;
}

export type LocationPermission = 'undetermined' | 'denied' | 'approximate' | 'precise';
