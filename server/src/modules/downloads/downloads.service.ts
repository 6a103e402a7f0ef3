import { sumBy } from 'es-toolkit';
import { ApiError } from '../../common/apiError.js';
import { splitAtAntimeridian } from '../../common/geo.js';
import type { BoundingBox } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { getMilesPerDegree } from '../routing/corridor.js';
import { findCasesInBoxes, findPlacesInBoxes } from './downloads.repository.js';
import type { Download, DownloadEstimate } from './downloads.schemas.js';

/** Enough for the corridor of a coast-to-coast drive. */
const MAX_AREA_SQUARE_MI = 250_000;
const MAX_CASE_COUNT = 2000;
const TYPICAL_THUMBNAIL_BYTES = 25_000;

/** Returns every approved case and every place name in `boxes`, or throws past a limit. */
export async function getDownload(db: Database, boxes: BoundingBox[]): Promise<Download> {
  const areaSquareMi = Math.round(sumBy(boxes.flatMap(splitAtAntimeridian), getAreaSquareMi));
  if (areaSquareMi > MAX_AREA_SQUARE_MI) {
    throw new ApiError(
      'download_area_limit',
      `boxes cover ${areaSquareMi} square miles; the limit is ${MAX_AREA_SQUARE_MI}`,
    );
  }
  const cases = await findCasesInBoxes(db, boxes, MAX_CASE_COUNT + 1);
  if (cases.length > MAX_CASE_COUNT) {
    throw new ApiError('download_case_limit', `boxes hold more than ${MAX_CASE_COUNT} cases`);
  }
  return { cases, places: await findPlacesInBoxes(db, boxes) };
}

export async function estimateDownload(
  db: Database,
  boxes: BoundingBox[],
): Promise<DownloadEstimate> {
  const download = await getDownload(db, boxes);
  const jsonBytes = Buffer.byteLength(JSON.stringify(download));
  const thumbnailCount = download.cases.filter(({ thumbnailUrl }) => thumbnailUrl).length;
  return {
    caseCount: download.cases.length,
    placeCount: download.places.length,
    sizeBytes: jsonBytes + thumbnailCount * TYPICAL_THUMBNAIL_BYTES,
  };
}

function getAreaSquareMi({ west, south, east, north }: BoundingBox): number {
  const milesPerDegree = getMilesPerDegree((south + north) / 2);
  return (east - west) * milesPerDegree.lng * (north - south) * milesPerDegree.lat;
}
