import { OperatorError } from '../../common/operatorError.js';
import type { SourceRow } from './formats/sourceRow.js';

/** The normalized headers that each field is read from, besides its own name. */
const SYNONYMS_BY_FIELD = {
  title: ['name', 'placename', 'sitename', 'locationname'],
  category: [],
  story: ['description', 'desc'],
  locality: [],
  lat: ['latitude'],
  lng: ['longitude', 'lon', 'long'],
  coordinates: [
    'coords',
    'latlng',
    'latlon',
    'latlong',
    'latitudelongitude',
    'gps',
    'gpscoordinates',
    'wkt',
  ],
  accessLat: ['accesslatitude'],
  accessLng: ['accesslongitude', 'accesslon', 'accesslong'],
  accessCoordinates: ['accesspoint'],
  accessNote: ['accessnotes'],
  accessType: [],
  accessCheckedAt: [],
  safetyNote: ['safetynotes'],
  verification: [],
  coverScene: [],
  credit: ['attribution'],
  lorepikeId: [],
} satisfies Record<string, string[]>;

export type Field = keyof typeof SYNONYMS_BY_FIELD;

/** Vaguer headers, in order of preference, for a field that has none of its synonyms. */
const FALLBACKS_BY_FIELD: Partial<Record<Field, string[]>> = {
  title: ['place', 'site', 'location'],
  story: ['details', 'summary', 'text', 'notes', 'comment'],
  lat: ['y'],
  lng: ['x'],
};

export const FIELDS = Object.keys(SYNONYMS_BY_FIELD) as Field[];

/** The header that the operator chose for a field. With "", the field is read from no column. */
export type ColumnOverrides = Partial<Record<Field, string>>;
export type FieldsByHeader = Map<string, Field>;
/** The trimmed, non-empty text of each field of one row. */
export type FieldValues = Partial<Record<Field, string>>;

/** Drops case, spaces and punctuation, so that "Access Note" equals "access_note". */
export function normalizeName(name: string): string {
  return name
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function findByName<Name extends string>(
  names: readonly Name[],
  text: string,
): Name | undefined {
  const normalizedText = normalizeName(text);
  return names.find((name) => normalizeName(name) === normalizedText);
}

export function mapColumns(headers: string[], overrides: ColumnOverrides): FieldsByHeader {
  const detectedColumns = FIELDS.filter((field) => !(field in overrides)).flatMap((field) =>
    detectHeaders(headers, field).map((header) => [header, field] as const),
  );
  const overriddenColumns = FIELDS.flatMap((field) => {
    const override = overrides[field];
    if (!override) return [];
    // The exact spelling chooses between headers such as "name" and "Name".
    const matches = headers.includes(override) ? [override] : filterHeaders(headers, [override]);
    return matches.map((header) => [header, field] as const);
  });
  return new Map([...detectedColumns, ...overriddenColumns]);
}

/** Maps `headers` to fields, or throws if they cannot give a title and a point. */
export function resolveColumns(
  rows: SourceRow[],
  headers: string[],
  overrides: ColumnOverrides,
): FieldsByHeader {
  const fieldsByHeader = mapColumns(headers, overrides);
  if (rows.every(({ skipReason }) => skipReason)) return fieldsByHeader;

  const fields = new Set(fieldsByHeader.values());
  const hasGeometry = rows.some(({ point }) => point);
  const hasPoint =
    hasGeometry || fields.has('coordinates') || (fields.has('lat') && fields.has('lng'));

  const problems = Object.values(overrides)
    .filter((header) => header !== '' && findByName(headers, header) === undefined)
    .map((header) => `No column has the header "${header}".`);
  if (!fields.has('title')) problems.push('No column holds the title. Pass --column title=HEADER.');
  if (!hasPoint) {
    problems.push(
      'No columns hold the point, and addresses are not geocoded. Pass --column lat=HEADER --column lng=HEADER, or --column coordinates=HEADER.',
    );
  }
  if (problems.length === 0) return fieldsByHeader;
  throw new OperatorError([...problems, `The headers are ${JSON.stringify(headers)}.`].join('\n'));
}

/** Throws if two columns give different values for one field. */
export function getFieldValues(row: SourceRow, fieldsByHeader: FieldsByHeader): FieldValues {
  const values: FieldValues = {};
  for (const [index, header] of row.headers.entries()) {
    const field = fieldsByHeader.get(header);
    const value = row.values[index]?.trim();
    if (!field || !value || (row.point && field in row.point)) continue;

    if ((values[field] ?? value) !== value) {
      const headers = row.headers.filter((candidate) => fieldsByHeader.get(candidate) === field);
      throw new OperatorError(
        `The ${field} of row ${row.rowNumber} is ambiguous: the columns ${JSON.stringify(headers)} differ. Rename one, or pass --column ${field}=HEADER.`,
      );
    }
    values[field] = value;
  }
  return { ...values, ...row.point };
}

function detectHeaders(headers: string[], field: Field): string[] {
  const matchedHeaders = filterHeaders(headers, [field, ...SYNONYMS_BY_FIELD[field]]);
  if (matchedHeaders.length > 0) return matchedHeaders;
  const fallback = FALLBACKS_BY_FIELD[field]?.find((name) => findByName(headers, name));
  return fallback ? filterHeaders(headers, [fallback]) : [];
}

function filterHeaders(headers: string[], names: string[]): string[] {
  return headers.filter((header) => findByName(names, header));
}
