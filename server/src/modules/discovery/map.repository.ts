import { sql } from 'kysely';
import type { BoundingBox } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary, type CaseSummaryRow } from '../cases/cases.mapper.js';
import type { CaseSummary, Category } from '../cases/cases.schemas.js';
import { isInBoundingBox, matchesCaseFilter } from './caseConditions.js';
import type { CaseCluster, CaseFilter } from './discovery.schemas.js';
import { getCellBounds, type CellIndex, type Grid } from './mapGrid.js';

export type OccupiedCell = CellIndex & Omit<CaseCluster, 'bbox'>;

export function findOccupiedCells(
  db: Database,
  grid: Grid,
  { categories, accessType }: CaseFilter,
): Promise<OccupiedCell[]> {
  let categoryTotals = db
    .selectFrom('mapCells')
    .select((eb) => [
      'cellX',
      'cellY',
      'category',
      eb.cast(eb.fn.sum('caseCount'), 'integer').as('caseCount'),
      eb.fn.sum('latSum').as('latSum'),
      eb.fn.sum('lngSum').as('lngSum'),
    ])
    .where('level', '=', grid.level)
    .where('cellX', 'in', grid.columns)
    .where((eb) => eb.between('cellY', grid.minCellY, grid.maxCellY))
    .where('caseCount', '>', 0)
    .groupBy(['cellX', 'cellY', 'category']);
  if (categories) categoryTotals = categoryTotals.where('category', 'in', categories);
  if (accessType) categoryTotals = categoryTotals.where('isAnyTime', '=', true);

  return db
    .selectFrom(categoryTotals.as('categoryTotals'))
    .select([
      'cellX',
      'cellY',
      sql<number>`sum(case_count)`.as('caseCount'),
      sql<number>`sum(lat_sum) / sum(case_count)`.as('lat'),
      sql<number>`sum(lng_sum) / sum(case_count)`.as('lng'),
      sql<Category>`(array_agg(category ORDER BY case_count DESC, category))[1]`.as('category'),
    ])
    .groupBy(['cellX', 'cellY'])
    .execute();
}

export async function findCasesInBox(
  db: Database,
  bbox: BoundingBox,
  filter: CaseFilter,
  limit: number,
): Promise<CaseSummary[]> {
  const rows = await db
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where(matchesCaseFilter(filter))
    .where(isInBoundingBox(bbox))
    .limit(limit)
    .execute();
  return rows.map(toCaseSummary);
}

export async function findOneCasePerCell(
  db: Database,
  cells: CellIndex[],
  level: number,
  filter: CaseFilter,
): Promise<CaseSummary[]> {
  if (cells.length === 0) return [];
  const cellRecords = cells.map((cell) => ({
    x: cell.cellX,
    y: cell.cellY,
    ...getCellBounds(cell, level),
  }));
  const caseInCell = db
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where(matchesCaseFilter(filter))
    .where(
      sql<boolean>`
      map_point && ST_MakeLine(project_to_map(west, south), project_to_map(east, north))
      AND get_cell_index(ST_X(map_point), ${level}) = x
      AND get_cell_index(ST_Y(map_point), ${level}) = y`,
    )
    .limit(1);
  const { rows } = await sql<CaseSummaryRow>`
    SELECT pins.*
    FROM json_to_recordset(${JSON.stringify(cellRecords)})
      AS cells (x integer, y integer, west float8, south float8, east float8, north float8),
      LATERAL ${caseInCell} AS pins`.execute(db);
  return rows.map(toCaseSummary);
}
