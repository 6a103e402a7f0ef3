import { omit, pick } from 'es-toolkit';
import type { Feature } from 'geojson';
import Papa from 'papaparse';
import type { Case } from '../cases/cases.schemas.js';
import type { Field } from '../imports/columns.js';
import { FORMULA_PATTERN } from './formulaEscaping.js';

// Excel reads a CSV file as UTF-8 only after a byte-order mark.
const BYTE_ORDER_MARK = '\uFEFF';

const EXPORTED_FIELDS = [
  'title',
  'category',
  'story',
  'locality',
  'lat',
  'lng',
  'accessLat',
  'accessLng',
  'accessNote',
  'accessType',
  'accessCheckedAt',
  'safetyNote',
  'verification',
  'coverScene',
  'credit',
  'lorepikeId',
] satisfies Field[];

export type ExportFormatter = (cases: AsyncIterable<Case>) => AsyncGenerator<string>;

export async function* formatCsv(cases: AsyncIterable<Case>): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK + formatCsvLine(EXPORTED_FIELDS);
  for await (const caseRecord of cases) {
    yield formatCsvLine(Object.values(getExportedValues(caseRecord)));
  }
}

export async function* formatGeoJson(cases: AsyncIterable<Case>): AsyncGenerator<string> {
  yield '{"type":"FeatureCollection","features":[';
  let separator = '\n';
  for await (const caseRecord of cases) {
    yield separator + JSON.stringify(toFeature(caseRecord));
    separator = ',\n';
  }
  yield '\n]}\n';
}

function getExportedValues(caseRecord: Case): Record<string, unknown> {
  return pick({ ...caseRecord, lorepikeId: caseRecord.id }, EXPORTED_FIELDS);
}

function formatCsvLine(values: unknown[]): string {
  return `${Papa.unparse([values], { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}

function toFeature(caseRecord: Case): Feature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [caseRecord.lng, caseRecord.lat] },
    properties: omit(getExportedValues(caseRecord), ['lat', 'lng']),
  };
}
