import { sql } from 'kysely';
import type { BoundingBox } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { executePrepared } from '../../db/preparedStatements.js';
import { subqueryBuilder } from '../../db/subqueries.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary } from '../cases/cases.mapper.js';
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

export function findOccupiedCells(
  db: Database,
  grid: Grid,
  { categories, accessType }: CaseFilter,
): Promise<OccupiedCell[]> {
  let query = db
    .selectFrom('mapCells')
    .select([
      'cellX',
      'cellY',
      sql<number>`sum(case_count)`.as('caseCount'),
      sql<number>`sum(lat_sum) / sum(case_count)`.as('lat'),
      sql<number>`sum(lng_sum) / sum(case_count)`.as('lng'),
      commonestCategory.as('category'),
    ])
    .where(
      sql<boolean>`
      level = ${grid.level} AND cell_x = ANY (${grid.columns})
      AND cell_y BETWEEN ${grid.minCellY} AND ${grid.maxCellY} AND case_count > 0`,
    )
    .groupBy(['cellX', 'cellY']);
  if (categories?.length) query = query.where(sql<boolean>`category = ANY (${categories})`);
  if (accessType) query = query.where('isAnyTime', '=', true);
  return executePrepared(db, query);
}

export async function findCasesInBox(
  db: Database,
  bbox: BoundingBox,
  filter: CaseFilter,
  limit: number,
): Promise<CaseSummary[]> {
  const query = db
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where(matchesCaseFilter(filter))
    .where(isInBoundingBox(bbox))
    .limit(limit);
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
  const caseInCell = subqueryBuilder
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where(matchesCaseFilter(filter))
    .where(
      sql<boolean>`
      map_point && ST_MakeLine(project_to_map(west, south), project_to_map(east, north))
      AND get_cell_index(ST_X(map_point), level) = x
      AND get_cell_index(ST_Y(map_point), level) = y`,
    )
    .limit(sql.lit(1));
  const cellTable = sql`(
    SELECT * FROM json_to_recordset(${JSON.stringify(cellRecords)})
      AS (level integer, x integer, y integer, west float8, south float8, east float8, north float8))`;
  const query = db
    .selectFrom(cellTable.as('cells'))
    .crossJoinLateral(caseInCell.as('pins'))
    .selectAll('pins');
  return (await executePrepared(db, query)).map(toCaseSummary);
}
