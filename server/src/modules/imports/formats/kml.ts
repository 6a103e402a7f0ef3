import { kml } from '@tmcw/togeojson';
import { XMLSerializer, type Document, type Element } from '@xmldom/xmldom';
import { OperatorError } from '../../../common/operatorError.js';
import { normalizeName } from '../columns.js';
import { convertToPlainText } from '../htmlText.js';
import { convertFeature } from './geoJson.js';
import { createSkippedRow, type SourceRow } from './sourceRow.js';
import { visitXmlElements } from './xmlElements.js';

const FEATURE_TAG_NAMES = ['Placemark', 'NetworkLink', 'GroundOverlay', 'PhotoOverlay'];
const KML_POSITION = /^[-+.\de]+\s*,\s*[-+.\de]+(\s*,\s*[-+.\de]*)?$/i;

/** Numbers the features of all `documentTexts` in one sequence, as a KMZ may hold several. */
export function parseKml(documentTexts: string[]): SourceRow[] {
  const rows: SourceRow[] = [];
  let linkCount = 0;
  for (const text of documentTexts) {
    visitXmlElements(text, FEATURE_TAG_NAMES, (element, document) => {
      if (element.tagName === 'NetworkLink') linkCount += 1;
      rows.push(convertElement(rows.length + 1, element, document));
    });
  }

  if (linkCount > 0 && linkCount === rows.length) {
    throw new OperatorError(
      'The file holds only a NetworkLink to an online map, and no points. The importer does not follow links. In Google My Maps, export again with the network link option ("Keep data up to date") turned off.',
    );
  }
  return rows;
}

function convertElement(rowNumber: number, element: Element, document: Document): SourceRow {
  if (element.tagName !== 'Placemark') {
    return createSkippedRow(rowNumber, `is a ${element.tagName}, not a Placemark`);
  }

  // togeojson keeps the first two numbers of any text, so "-82,13,38,84" would be another point.
  const point = element.getElementsByTagName('Point')[0];
  const position = point?.getElementsByTagName('coordinates')[0]?.textContent?.trim();
  if (position && !KML_POSITION.test(position)) {
    return createSkippedRow(
      rowNumber,
      `coordinates must be "lng,lat", received ${JSON.stringify(position)}`,
    );
  }

  prepareDescription(element);
  return convertFeature(rowNumber, kml(document).features[0]);
}

function prepareDescription(placemark: Element): void {
  const description = placemark.getElementsByTagName('description')[0];
  if (!description) return;
  if (isColumnListing(description, placemark)) {
    description.parentNode?.removeChild(description);
  } else if (description.getElementsByTagName('*').length > 0) {
    // togeojson would join the lines of HTML that is neither escaped nor in CDATA.
    description.textContent = new XMLSerializer().serializeToString(description);
  }
}

/** Google My Maps repeats a layer's columns in each description, as "header: value" lines. */
function isColumnListing(description: Element, placemark: Element): boolean {
  const listing = [...placemark.getElementsByTagName('Data')]
    .filter((data) => data.getAttribute('name') !== 'gx_media_links')
    .map((data) => `${data.getAttribute('name')}: ${data.textContent}`)
    .join('\n');
  return listing !== '' && normalizeHtml(listing) === normalizeHtml(description.textContent ?? '');
}

function normalizeHtml(html: string): string {
  return normalizeName(convertToPlainText(html));
}
