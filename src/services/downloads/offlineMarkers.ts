import { countBy, groupBy, partition } from 'es-toolkit/array';
import { meanBy } from 'es-toolkit/math';

import { CATEGORIES } from '@/constants/categories';
import type { CaseCluster, CaseSummary, MapMarkers } from '@/models/case';
import type { BoundingBox } from '@/models/geo';
import { getBoundingBox, getWidthDeg } from '@/utils/boundingBox';

const MAX_PIN_COUNT = 300;
/** A box touches at most 17 x 17 cells, which is fewer than `MAX_PIN_COUNT`. */
const MAX_CELLS_PER_SIDE = 16;

function createCluster(cases: CaseSummary[]): CaseCluster {
  const counts = countBy(cases, ({ category }) => category);
  return {
    lat: meanBy(cases, ({ lat }) => lat),
    lng: meanBy(cases, ({ lng }) => lng),
    caseCount: cases.length,
    category: CATEGORIES.reduce((commonest, category) =>
      (counts[category] ?? 0) > (counts[commonest] ?? 0) ? category : commonest,
    ),
    bbox: getBoundingBox(cases),
  };
}

/** A pin for each of the `cases` in `bbox` or, past `MAX_PIN_COUNT`, a marker for each grid cell. */
export function createMarkers(cases: CaseSummary[], bbox: BoundingBox): MapMarkers {
  if (cases.length <= MAX_PIN_COUNT) return { pins: cases, clusters: [] };

  const [, south, , north] = bbox;
  const spanDeg = Math.max(getWidthDeg(bbox), north - south);
  // A power of two keeps the cells in place while the map pans.
  const cellSizeDeg = 2 ** Math.ceil(Math.log2(spanDeg / MAX_CELLS_PER_SIDE));
  const columnCount = Math.ceil(360 / cellSizeDeg) + 1;
  const cells = groupBy(
    cases,
    ({ lat, lng }) =>
      Math.floor((lat + 90) / cellSizeDeg) * columnCount + Math.floor((lng + 180) / cellSizeDeg),
  );
  const [singles, groups] = partition(Object.values(cells), (cell) => cell.length === 1);
  return { pins: singles.flat(), clusters: groups.map(createCluster) };
}
