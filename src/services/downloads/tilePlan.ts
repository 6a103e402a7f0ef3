import { range, sum } from 'es-toolkit/math';

import type { DownloadTarget, TilePlan, TileRegion } from '@/models/download';
import type { BoundingBox } from '@/models/geo';
import { getCircleBox, splitAtAntimeridian } from '@/utils/boundingBox';
import { projectPoint } from '@/utils/mapCamera';

/** Mapbox refuses a region that would take a phone past this many distinct tile packs. */
const MAPBOX_TILE_PACK_LIMIT = 750;
/** Street detail leaves this many packs free, which is enough for the main roads of the US. */
const MAIN_ROAD_RESERVED_PACK_COUNT = 120;
const MAX_STREET_PLAN_BYTES = 200_000_000;

const MAIN_ROAD_MAX_ZOOM = 10;
const STREET_MAX_ZOOM = 14;
const STOP_RADIUS_M = 2_000;

/**
 * A tile pack is one tile of `zoom` with its descendants down to the next level's zoom.
 * `typicalBytes` is an assumption: @rnmapbox/maps reports no size before a download.
 */
const TILE_PACK_LEVELS = [
  { zoom: 0, typicalBytes: 15_000_000 },
  { zoom: 6, typicalBytes: 12_000_000 },
  { zoom: 11, typicalBytes: 1_500_000 },
];

function getTileKeys([west, south, east, north]: BoundingBox, zoom: number): string[] {
  const min = projectPoint({ lat: south, lng: west });
  const max = projectPoint({ lat: north, lng: east });
  const rows = getTileIndexes(min.y, max.y, zoom);
  return getTileIndexes(min.x, max.x, zoom).flatMap((x) => rows.map((y) => `${zoom}/${x}/${y}`));
}

function getTileIndexes(minDeg: number, maxDeg: number, zoom: number): number[] {
  const tileSizeDeg = 360 / 2 ** zoom;
  return range(Math.floor((minDeg + 180) / tileSizeDeg), Math.ceil((maxDeg + 180) / tileSizeDeg));
}

/** The typical size of each distinct tile pack. The light and dark styles share their packs. */
function getTilePackSizes(regions: TileRegion[]): number[] {
  const sizesByKey = new Map<string, number>();
  for (const { bbox, maxZoom } of regions) {
    for (const { zoom, typicalBytes } of TILE_PACK_LEVELS) {
      if (zoom > maxZoom) break;
      for (const key of getTileKeys(bbox, zoom)) sizesByKey.set(key, typicalBytes);
    }
  }
  return [...sizesByKey.values()];
}

export function countTilePacks(regions: TileRegion[]): number {
  return getTilePackSizes(regions).length;
}

function createRegions(boxes: BoundingBox[], maxZoom: number): TileRegion[] {
  return boxes.flatMap(splitAtAntimeridian).map((bbox) => ({ bbox, maxZoom }));
}

function createPlan(detail: TilePlan['detail'], regions: TileRegion[]): TilePlan {
  return { detail, regions, estimatedBytes: sum(getTilePackSizes(regions)) };
}

function isWithinLimits(plan: TilePlan, existingRegions: TileRegion[]): boolean {
  const freePackCount =
    MAPBOX_TILE_PACK_LIMIT - countTilePacks([...existingRegions, ...plan.regions]);
  if (plan.detail === 'main_roads') return freePackCount >= 0;
  return (
    freePackCount >= MAIN_ROAD_RESERVED_PACK_COUNT && plan.estimatedBytes <= MAX_STREET_PLAN_BYTES
  );
}

/** The most detailed plan that fits beside `existingRegions`, or null when none does. */
export function planTiles(
  { boxes, trip }: DownloadTarget,
  existingRegions: TileRegion[],
): TilePlan | null {
  const mainRoads = createRegions(boxes, MAIN_ROAD_MAX_ZOOM);
  const stopBoxes = trip?.accessPoints.map((point) => getCircleBox(point, STOP_RADIUS_M)) ?? [];
  const stopStreets = createRegions(stopBoxes, STREET_MAX_ZOOM);

  const plans = [createPlan('streets', createRegions(boxes, STREET_MAX_ZOOM))];
  if (stopStreets.length > 0) {
    plans.push(createPlan('streets_at_stops', [...mainRoads, ...stopStreets]));
  }
  plans.push(createPlan('main_roads', mainRoads));
  return plans.find((plan) => isWithinLimits(plan, existingRegions)) ?? null;
}
