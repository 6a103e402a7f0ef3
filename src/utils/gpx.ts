import XmlBuilder from 'fast-xml-builder';

import type { Case, CaseSummary } from '@/models/case';
import type { SharedFile } from '@/models/dependencies';

import { isFullCase } from './case';

/** Every character that XML 1.0 forbids, even when escaped. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

export interface GpxExport {
  name: string;
  cases: (Case | CaseSummary)[];
  /** Adds a route through `cases` in their order. */
  isRoute?: boolean;
}

/** The keys are in the order that the GPX 1.1 schema requires. */
function createWaypoint(caseRecord: Case | CaseSummary): Record<string, string> {
  const notes = isFullCase(caseRecord) ? [caseRecord.accessNote, caseRecord.safetyNote] : [];
  return {
    '@_lat': caseRecord.accessLat.toFixed(6),
    '@_lon': caseRecord.accessLng.toFixed(6),
    name: caseRecord.title,
    desc: [caseRecord.locality, ...notes].filter(Boolean).join('\n'),
  };
}

function createGpxDocument({ name, cases, isRoute }: GpxExport): string {
  const waypoints = cases.map(createWaypoint);
  const xml = new XmlBuilder({ ignoreAttributes: false, format: true }).build({
    '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
    gpx: {
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      '@_version': '1.1',
      '@_creator': 'Lorepike',
      metadata: { name },
      wpt: waypoints,
      rte: isRoute ? { name, rtept: waypoints } : undefined,
    },
  });
  return xml.replace(INVALID_XML_CHARACTERS, ' ');
}

/** A GPX 1.1 file with a waypoint at each case's access point. */
export function createGpxFile(gpxExport: GpxExport): SharedFile {
  const baseName = gpxExport.name.match(/[\p{L}\p{N}]+/gu)?.join('-') ?? 'Lorepike';
  return {
    name: `${baseName}.gpx`,
    mimeType: 'application/gpx+xml',
    content: createGpxDocument(gpxExport),
  };
}
