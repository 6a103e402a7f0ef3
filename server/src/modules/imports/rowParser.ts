import { stripVTControlCharacters } from 'node:util';
import { compact, omit } from 'es-toolkit';
import type { Field, FieldValues } from './columns.js';
import { convertToPlainText } from './htmlText.js';
import { rowFieldsSchema, type RowFields } from './imports.schemas.js';
import { parsePoint, type PointSource } from './points.js';
import { describeIssues } from './report.js';

const TEXT_FIELDS = ['title', 'story', 'accessNote', 'safetyNote'] as const;

interface ParsedRow {
  /** The valid values. Undefined if the row has no valid title and point. */
  fields?: RowFields;
  problems: string[];
}

export function parseRow(rawValues: FieldValues, pointSource: PointSource = 'columns'): ParsedRow {
  // An exported row already is a case, so its text and points are taken as they are.
  const isExported = rawValues.lorepikeId !== undefined;
  const values = isExported ? rawValues : cleanTextFields(rawValues);
  const source = isExported ? 'export' : pointSource;
  if (!values.title) return { problems: ['title is missing'] };

  const { point, problem } = parsePoint(values, ['lat', 'lng', 'coordinates'], source);
  if (!point) return { problems: [problem ?? 'lat and lng are missing'] };
  const { validFields, problems } = parseFields(values);
  if (!validFields.title) return { problems };

  const access = parsePoint(values, ['accessLat', 'accessLng', 'accessCoordinates'], source);
  const accessFields = access.point && { accessLat: access.point.lat, accessLng: access.point.lng };
  return {
    fields: { ...validFields, title: validFields.title, ...point, ...accessFields },
    problems: compact([...problems, access.problem]),
  };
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

function parseFields(values: FieldValues): { validFields: Partial<RowFields>; problems: string[] } {
  const { data, error } = rowFieldsSchema.safeParse(values);
  if (!error) return { validFields: data, problems: [] };
  const invalidFields = error.issues.map(({ path }) => path[0] as Field);
  return {
    validFields: rowFieldsSchema.parse(omit(values, invalidFields)),
    problems: describeIssues(error, values),
  };
}
