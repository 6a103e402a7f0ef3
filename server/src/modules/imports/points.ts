import { coordinatesSchema, type BoundingBox, type Coordinates } from '../../common/schemas.js';
import type { Field, FieldValues } from './columns.js';
import { parseDegrees, splitCoordinatePair } from './coordinates.js';
import { quoteField } from './report.js';

/** The contiguous states, Alaska and Hawaii. */
const US_BOXES: BoundingBox[] = [
  { west: -125, south: 24, east: -66, north: 50 },
  { west: -180, south: 51, east: -129, north: 72 },
  { west: -161, south: 18, east: -154, north: 23 },
];
const ANTARCTIC_LATITUDE = -60;

/** The fields that can hold one point: one for each axis, or one for the pair. */
type PointFields = [lat: Field, lng: Field, pair: Field];

/** A map tool's geometry has no typing mistakes, and an exported point already is a case's. */
export type PointSource = 'columns' | 'geometry' | 'export';

/** Returns neither a point nor a problem if `values` has none of `fields`. */
export function parsePoint(
  values: FieldValues,
  fields: PointFields,
  source: PointSource,
): { point?: Coordinates; problem?: string } {
  const presentFields = fields.filter((field) => values[field]);
  if (presentFields.length === 0) return {};

  const [latValue, lngValue, pairValue] = fields.map((field) => values[field]);
  const pair = pairValue ? splitCoordinatePair(pairValue) : undefined;
  const latText = latValue ?? pair?.lat ?? '';
  const lngText = lngValue ?? pair?.lng ?? '';
  const point = toCoordinates(latText, lngText);
  const cause = findProblemCause(point, latText, lngText, source);
  if (!cause) return { point };
  const quotedFields = presentFields.map((field) => quoteField(field, values[field] ?? ''));
  return { problem: `${quotedFields.join(', ')}: ${cause}` };
}

function findProblemCause(
  point: Coordinates | undefined,
  latText: string,
  lngText: string,
  source: PointSource,
): string | undefined {
  if (point && source === 'export') return undefined;
  if ((!point || point.lat < ANTARCTIC_LATITUDE) && toCoordinates(lngText, latText)) {
    return 'the latitude and longitude appear to be swapped';
  }
  if (!point) return 'must be one latitude (±90) and one longitude (±180) in degrees';
  if (point.lat === 0 && point.lng === 0) return '0, 0 is a placeholder for a missing point';
  // A longitude with a sign or a hemisphere of its own does not parse after the added minus sign.
  if (source === 'columns' && point.lng > 0 && isInUs(toCoordinates(latText, `-${lngText}`))) {
    return 'a US longitude needs a minus sign or W; add E for the eastern hemisphere';
  }
  return undefined;
}

function toCoordinates(latText: string, lngText: string): Coordinates | undefined {
  const degrees = { lat: parseDegrees(latText, 'lat'), lng: parseDegrees(lngText, 'lng') };
  return coordinatesSchema.safeParse(degrees).data;
}

function isInUs(point: Coordinates | undefined): boolean {
  return US_BOXES.some(
    ({ west, south, east, north }) =>
      point && point.lng >= west && point.lng <= east && point.lat >= south && point.lat <= north,
  );
}
