import { maxBy } from 'es-toolkit/array';

import type { Download, DownloadedPlace } from '@/models/download';
import type { BoundingBox } from '@/models/geo';

import { getBoxCenter, getBoxSize } from './boundingBox';
import { formatBytes, formatPlace } from './format';
import { getDistanceM } from './geo';

export const DEFAULT_AREA_NAME = 'Map area';

/** Names a map view after the largest town near its center or, failing that, anywhere in it. */
export function getAreaName([bbox]: BoundingBox[], places: DownloadedPlace[]): string {
  if (!bbox) return DEFAULT_AREA_NAME;
  const center = getBoxCenter(bbox);
  const radiusM = getBoxSize(bbox).widthM / 4;
  const towns = places.filter(({ kind }) => kind === 'town');
  const centralTowns = towns.filter((town) => getDistanceM(center, town) <= radiusM);
  const town = maxBy(centralTowns.length > 0 ? centralTowns : towns, (item) => item.population);
  return town ? `Around ${formatPlace(town)}` : DEFAULT_AREA_NAME;
}

export function formatDownloadSize({ estimate, tilePlan, hasTiles }: Download): string {
  return tilePlan && hasTiles
    ? `about ${formatBytes(estimate.sizeBytes + tilePlan.estimatedBytes)}`
    : formatBytes(estimate.sizeBytes);
}
