// The grid of the map_cells table. The projection mirrors project_to_map and get_cell_index in SQL.
import { range } from 'es-toolkit';
import { splitAtAntimeridian } from '../../common/geo.js';
import type { BoundingBox } from '../../common/schemas.js';

// A cell of this level is about 1.9 km wide at latitude 40.
const MAX_GRID_LEVEL = 14;

export interface CellIndex {
  cellX: number;
  cellY: number;
}

/** The cells of one level that cover a bounding box. */
export interface Grid {
  level: number;
  /** The cellX values, west to east. */
  columns: number[];
  minCellY: number;
  maxCellY: number;
}

/** Returns the finest grid that covers `bbox` with at most `maxCellCount` cells. */
export function chooseGrid(bbox: BoundingBox, maxCellCount: number): Grid {
  let grid = createGrid(bbox, 0);
  while (grid.level < MAX_GRID_LEVEL) {
    const finerGrid = createGrid(bbox, grid.level + 1);
    if (countCells(finerGrid) > maxCellCount) break;
    grid = finerGrid;
  }
  return grid;
}

export function getCellBounds({ cellX, cellY }: CellIndex, level: number): BoundingBox {
  const gridSize = 2 ** level;
  return {
    west: toLongitude(cellX / gridSize),
    east: toLongitude((cellX + 1) / gridSize),
    // The first and last rows also hold the polar regions, which Web Mercator leaves out.
    south: cellY === 0 ? -90 : toLatitude(cellY / gridSize),
    north: cellY === gridSize - 1 ? 90 : toLatitude((cellY + 1) / gridSize),
  };
}

/** True for a cell off the border of the grid, which lies wholly inside the bounding box. */
export function isInnerCell({ cellX, cellY }: CellIndex, grid: Grid): boolean {
  const isInnerColumn = cellX !== grid.columns[0] && cellX !== grid.columns.at(-1);
  return isInnerColumn && grid.minCellY < cellY && cellY < grid.maxCellY;
}

function createGrid(bbox: BoundingBox, level: number): Grid {
  const columns = splitAtAntimeridian(bbox).flatMap(({ west, east }) =>
    range(getCellIndex(toMapX(west), level), getCellIndex(toMapX(east), level) + 1),
  );
  return {
    level,
    columns: [...new Set(columns)],
    minCellY: getCellIndex(toMapY(bbox.south), level),
    maxCellY: getCellIndex(toMapY(bbox.north), level),
  };
}

function countCells({ columns, minCellY, maxCellY }: Grid): number {
  return columns.length * (maxCellY - minCellY + 1);
}

function getCellIndex(mapCoordinate: number, level: number): number {
  const gridSize = 2 ** level;
  return Math.max(0, Math.min(gridSize - 1, Math.floor(mapCoordinate * gridSize)));
}

function toMapX(lng: number): number {
  return 0.5 + lng / 360;
}

function toMapY(lat: number): number {
  return 0.5 + Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI);
}

function toLongitude(mapX: number): number {
  return (mapX - 0.5) * 360;
}

function toLatitude(mapY: number): number {
  return (Math.atan(Math.sinh((mapY - 0.5) * 2 * Math.PI)) * 180) / Math.PI;
}
