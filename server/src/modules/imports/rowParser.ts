import { stripVTControlCharacters } from 'node:util';
import { omit } from 'es-toolkit';
import type { Coordinates } from '../../common/schemas.js';
import type { Field, FieldValues } from './columns.js';
import { splitCoordinatePair } from './coordinates.js';
import { convertToPlainText } from './htmlText.js';
import { optionalFieldsSchema, requiredFieldsSchema, type RowFields } from './imports.schemas.js';
import { describeIssues } from './report.js';

const TEXT_FIELDS = ['title', 'story', 'accessNote', 'safetyNote'] as const;
/** The latitudes of the US, which a swapped pair gives as its longitude. */
const US_LATITUDE_RANGE = { min: 17, max: 72 };
const ANTARCTIC_LATITUDE = -60;

interface ParsedRow {
  /** Undefined if the row has no valid title and point. */
  fields?: RowFields;
  problems: string[];
}

export function parseRow(rawValues: FieldValues): ParsedRow {
  // An exported row already is a case, so its text and point are taken as they are.
  const isExported = rawValues.lorepikeId !== undefined;
  const values = splitCoordinateFields(isExported ? rawValues : cleanTextFields(rawValues));

  const required = requiredFieldsSchema.safeParse(values);
  if (!required.success) return { problems: describeIssues(required.error, values) };
  const pointProblem = isExported ? undefined : findPointProblem(required.data);
  if (pointProblem) return { problems: [pointProblem] };

  const { optionalFields, problems } = parseOptionalFields(values);
  return { fields: { ...required.data, ...optionalFields }, problems };
}

function cleanTextFields(rawValues: FieldValues): FieldValues {
  const values = { ...rawValues };
  for (const field of TEXT_FIELDS) {
    values[field] &&= stripVTControlCharacters(values[field]).replace(/\r\n?/g, '\n');
  }
  values.title &&= values.title.replace(/\s+/g, ' ');
  values.story &&= convertToPlainText(values.story) || undefined;
  return values;
}

/** A pair that cannot be split becomes the latitude, so that the report quotes it. */
function splitCoordinateFields({
  coordinates,
  accessCoordinates,
  ...values
}: FieldValues): FieldValues {
  const point = coordinates ? splitCoordinatePair(coordinates) : undefined;
  const accessPoint = accessCoordinates ? splitCoordinatePair(accessCoordinates) : undefined;
  return {
    lat: point?.lat ?? coordinates,
    lng: point?.lng,
    accessLat: accessPoint?.lat ?? accessCoordinates,
    accessLng: accessPoint?.lng,
    ...values,
  };
}

function findPointProblem({ lat, lng }: Coordinates): string | undefined {
  if (lat === 0 && lng === 0) return 'lat 0 and lng 0 are a placeholder for a missing point';
  const isSwapped =
    lat < ANTARCTIC_LATITUDE && lng > US_LATITUDE_RANGE.min && lng < US_LATITUDE_RANGE.max;
  return isSwapped ? `lat ${lat} and lng ${lng} are in Antarctica; swap them` : undefined;
}

function parseOptionalFields(values: FieldValues): {
  optionalFields: Partial<RowFields>;
  problems: string[];
} {
  const { data, error } = optionalFieldsSchema.safeParse(values);
  if (!error) return { optionalFields: data, problems: [] };
  const invalidFields = error.issues.map(({ path }) => path[0] as Field);
  return {
    optionalFields: optionalFieldsSchema.parse(omit(values, invalidFields)),
    problems: describeIssues(error, values),
  };
}
