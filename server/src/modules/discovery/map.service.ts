import { sumBy } from 'es-toolkit';
import type { Database } from '../../db/database.js';
import type { CaseCluster, CaseFilter, MapMarkers, MapQuery } from './discovery.schemas.js';
import {
  findCasesInBox,
  findOccupiedCells,
  findOneCasePerCell,
  type OccupiedCell,
} from './map.repository.js';
import { chooseGrid, getCellBounds, isInnerCell } from './mapGrid.js';

/**
 * Returns a pin for each case if `bbox` holds at most `limit`. Otherwise returns a marker for each
 * occupied cell, and the counts are exact for `bbox` widened to whole cells.
 */
export async function getMapMarkers(
  db: Database,
  { bbox, limit, ...filter }: MapQuery,
): Promise<MapMarkers> {
  const grid = chooseGrid(bbox, limit);
  const cells = await findOccupiedCells(db, grid, filter);
  if (cells.length === 0) return { pins: [], clusters: [] };

  const innerCells = cells.filter((cell) => isInnerCell(cell, grid));
  if (sumBy(innerCells, (cell) => cell.caseCount) <= limit) {
    const pins = await findCasesInBox(db, bbox, filter, limit + 1);
    if (pins.length <= limit) return { pins, clusters: [] };
  }
  return getCellMarkers(db, cells, grid.level, filter);
}

/** Returns a pin for each cell with one case, and a cluster for each of the others. */
export async function getCellMarkers(
  db: Database,
  cells: OccupiedCell[],
  level: number,
  filter: CaseFilter,
): Promise<MapMarkers> {
  const singleCaseCells = cells.filter((cell) => cell.caseCount === 1);
  return {
    pins: await findOneCasePerCell(db, singleCaseCells, level, filter),
    clusters: cells.filter((cell) => cell.caseCount > 1).map((cell) => toCluster(cell, level)),
  };
}

function toCluster(cell: OccupiedCell, level: number): CaseCluster {
  const { lat, lng, caseCount, category } = cell;
  const { west, south, east, north } = getCellBounds(cell, level);
  return { lat, lng, caseCount, category, bbox: [west, south, east, north] };
}
