import { gpx } from '@tmcw/togeojson';
import type { Document, Element } from '@xmldom/xmldom';
import { convertFeature } from './geoJson.js';
import { createSkippedRow, type SourceRow } from './sourceRow.js';
import { visitXmlElements } from './xmlElements.js';

export function parseGpx(text: string): SourceRow[] {
  const rows: SourceRow[] = [];
  visitXmlElements(text, ['wpt', 'rte', 'trk'], (element, document) => {
    rows.push(convertElement(rows.length + 1, element, document));
  });
  return rows;
}

function convertElement(rowNumber: number, element: Element, document: Document): SourceRow {
  if (element.tagName === 'rte') return createSkippedRow(rowNumber, 'is a route, not a waypoint');
  if (element.tagName === 'trk') return createSkippedRow(rowNumber, 'is a track, not a waypoint');

  const [feature] = gpx(document).features;
  if (!feature) return createSkippedRow(rowNumber, 'lat and lon attributes must be numbers');
  // The attributes are read again because togeojson truncates lat="38,84" to 38.
  const point = { lat: element.getAttribute('lat') ?? '', lng: element.getAttribute('lon') ?? '' };
  // A handheld writes a waypoint's note to cmt alone.
  const {
    cmt,
    desc = cmt,
    ...otherProperties
  }: Record<string, unknown> = { ...feature.properties };
  return { ...convertFeature(rowNumber, { properties: { ...otherProperties, desc } }), point };
}
