import { sql } from 'kysely';
import type { BoundingBox } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { executePrepared } from '../../db/preparedStatements.js';
import {
  CASE_SUMMARY_SELECT_LIST,
  toCaseSummary,
  type CaseSummaryRow,
} from '../cases/cases.mapper.js';
import { categorySchema, type CaseSummary, type Category } from '../cases/cases.schemas.js';
import { isInBoundingBox, matchesCaseFilter } from './caseConditions.js';
import type { CaseCluster, CaseFilter } from './discovery.schemas.js';
import { getCellBounds, type CellIndex, type Grid } from './mapGrid.js';

export type OccupiedCell = CellIndex & Omit<CaseCluster, 'bbox'>;

const CATEGORY_COUNTS_SQL = categorySchema.options
  .map((category) => `sum(case_count) FILTER (WHERE category = '${category}')`)
  .join(', ');

// One pass over a cell's rows, with no sort. Of equal counts, the earlier category wins.
const commonestCategory = sql.raw<Category>(`
  ('{${categorySchema.options.join(',')}}'::category[])
  [array_position(ARRAY[${CATEGORY_COUNTS_SQL}], greatest(${CATEGORY_COUNTS_SQL}))]`);

/** Reads each column in index order, which needs no sort. Positions are rounded to about 10 cm. */
export function findOccupiedCells(
  db: Database,
  grid: Grid,
  { categories, accessType }: CaseFilter,
): Promise<OccupiedCell[]> {
  const query = sql<OccupiedCell>`
    SELECT x AS "cellX", totals.* FROM unnest(${grid.columns}::integer[]) AS x
    CROSS JOIN LATERAL (
      SELECT cell_y AS "cellY", sum(case_count) AS "caseCount", ${commonestCategory} AS category,
        round(1e6 * sum(lat_sum) / sum(case_count)) / 1e6 AS lat,
        round(1e6 * sum(lng_sum) / sum(case_count)) / 1e6 AS lng
      FROM map_cells
      WHERE level = ${grid.level} AND cell_x = x
        AND cell_y BETWEEN ${grid.minCellY} AND ${grid.maxCellY} AND case_count > 0
        AND ${categories?.length ? sql`category = ANY (${categories})` : sql`true`}
        AND ${accessType ? sql`is_any_time` : sql`true`}
      GROUP BY cell_y
    ) AS totals`;
  return executePrepared(db, query);
}

export async function findCasesInBox(
  db: Database,
  bbox: BoundingBox,
  filter: CaseFilter,
  limit: number,
): Promise<CaseSummary[]> {
  const query = sql<CaseSummaryRow>`
    SELECT ${CASE_SUMMARY_SELECT_LIST} FROM cases
    WHERE ${matchesCaseFilter(filter)} AND ${isInBoundingBox(bbox)}
    LIMIT ${limit}`;
  return (await executePrepared(db, query)).map(toCaseSummary);
}

export async function findOneCasePerCell(
  db: Database,
  cells: CellIndex[],
  level: number,
  filter: CaseFilter,
): Promise<CaseSummary[]> {
  if (cells.length === 0) return [];
  const cellRecords = cells.map((cell) => ({
    level,
    x: cell.cellX,
    y: cell.cellY,
    ...getCellBounds(cell, level),
  }));
  const query = sql<CaseSummaryRow>`
    SELECT pins.* FROM json_to_recordset(${JSON.stringify(cellRecords)})
      AS (level integer, x integer, y integer, west float8, south float8, east float8, north float8)
    CROSS JOIN LATERAL (
      SELECT ${CASE_SUMMARY_SELECT_LIST} FROM cases
      WHERE ${matchesCaseFilter(filter)}
        AND map_point && ST_MakeLine(project_to_map(west, south), project_to_map(east, north))
        AND get_cell_index(ST_X(map_point), level) = x
        AND get_cell_index(ST_Y(map_point), level) = y
      LIMIT 1
    ) AS pins`;
  return (await executePrepared(db, query)).map(toCaseSummary);
}
