import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { METERS_PER_MILE, splitAtAntimeridian } from '../../common/geo.js';
import { createPage, type Page } from '../../common/pagination.js';
import type { BoundingBox } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { toGeography } from '../../db/geography.js';
import { executePrepared } from '../../db/preparedStatements.js';
import {
  CASE_SUMMARY_SELECT_LIST,
  toCaseSummary,
  type CaseSummaryRow,
} from '../cases/cases.mapper.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { isInBoundingBox, matchesCaseFilter } from './caseConditions.js';
import { getCircleBounds, getScaleRatio } from './circleBounds.js';
import type {
  CaseFilter,
  DistanceCursor,
  InViewQuery,
  NearbyCase,
  NearbyQuery,
} from './discovery.schemas.js';

export const PAGE_SIZE = 50;
const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);

export type NearestRow = CaseSummaryRow & { distance: number };

/** What one nearest-first scan of the map index can cover. */
interface ScanScope {
  matchesFilter: RawBuilder<SqlBool>;
  isInBox: RawBuilder<SqlBool>;
  mapCenter: RawBuilder<string>;
}

/**
 * Lists cases within `radiusMi`, by haversine distance to the case point. The geography index slows
 * down as it grows, so the candidates come from the map index: a case of the page is at most
 * `getScaleRatio` times as far on the map as the last case of a page in map order.
 */
export async function findNearbyCases(db: Database, query: NearbyQuery): Promise<Page<NearbyCase>> {
  const radiusM = query.radiusMi * METERS_PER_MILE;
  const bbox = getCircleBounds(query, radiusM);
  const distance = sql<number>`cases.point <-> ${toGeography(query)}`;
  const scans = getScanScopes(bbox, query).map((scope) => {
    const maxMapDistance = sql`(
      SELECT max(map_distance) * ${getScaleRatio(bbox)} FROM (
        SELECT map_point <-> ${scope.mapCenter} AS map_distance FROM cases
        WHERE ${scope.matchesFilter} AND ${isAfterCursor(distance, query.cursor)}
        ORDER BY map_distance LIMIT ${ROW_LIMIT}) AS page_in_map_order)`;
    return sql<NearestRow>`${selectInScope(scope, distance, query.cursor)}
      AND ST_DWithin(map_point, ${scope.mapCenter}, ${maxMapDistance})`;
  });
  const rows = await executePrepared(db, mergeScans(scans));
  return toNearbyPage(rows.filter((row) => row.distance <= radiusM));
}

export function toNearbyPage(rows: NearestRow[]): Page<NearbyCase> {
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, toCursor);
  return {
    items: items.map((row) => Object.assign(toCaseSummary(row), { distanceM: row.distance })),
    nextCursor,
  };
}

/** Lists cases in `bbox`, by distance from its center as the map draws it. */
export async function findCasesInView(
  db: Database,
  query: InViewQuery,
): Promise<Page<CaseSummary>> {
  // An id tie-break here would replace the nearest-first index scan with a sort of every match.
  const scans = getScanScopes(query.bbox, query).map((scope) => {
    const distance = sql<number>`map_point <-> ${scope.mapCenter}`;
    return sql<NearestRow>`${selectInScope(scope, distance, query.cursor)}
      ORDER BY distance FETCH FIRST ${ROW_LIMIT} ROWS WITH TIES`;
  });
  // Not prepared, because the best plan depends on the size of the box.
  const { rows } = await mergeScans(scans).execute(db);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, toCursor);
  return { items: items.map(toCaseSummary), nextCursor };
}

// Each category has its own scan, because an ordered GiST scan cannot apply IN.
function getScanScopes(bbox: BoundingBox, { categories, accessType }: CaseFilter): ScanScope[] {
  const filters: CaseFilter[] = categories?.length
    ? [...new Set(categories)].map((category) => ({ categories: [category], accessType }))
    : [{ accessType }];
  return splitAtAntimeridian(bbox).flatMap((part) =>
    filters.map((filter) => ({
      matchesFilter: matchesCaseFilter(filter),
      isInBox: isInBoundingBox(part),
      mapCenter: getMapCenter(bbox, part),
    })),
  );
}

function getMapCenter(bbox: BoundingBox, part: BoundingBox): RawBuilder<string> {
  // Unwrap the edge that lies across the antimeridian from `part`.
  const west = part.west === bbox.west ? bbox.west : bbox.west - 360;
  const east = part.east === bbox.east ? bbox.east : bbox.east + 360;
  return sql`project_to_map(${(west + east) / 2}, ${(bbox.south + bbox.north) / 2})`;
}

function selectInScope(
  { matchesFilter, isInBox }: ScanScope,
  distance: RawBuilder<number>,
  cursor: DistanceCursor | undefined,
): RawBuilder<NearestRow> {
  return sql`
    SELECT ${CASE_SUMMARY_SELECT_LIST}, ${distance} AS distance FROM cases
    WHERE ${matchesFilter} AND ${isInBox} AND ${isAfterCursor(distance, cursor)}`;
}

function mergeScans(scans: RawBuilder<NearestRow>[]): RawBuilder<NearestRow> {
  const subqueries = scans.map((scan) => sql`(${scan})`);
  return sql`
    SELECT * FROM (${sql.join(subqueries, sql` UNION ALL `)}) AS nearest
    ORDER BY distance, id LIMIT ${ROW_LIMIT}`;
}

function isAfterCursor(distance: RawBuilder<number>, cursor?: DistanceCursor): RawBuilder<SqlBool> {
  return cursor ? sql`(${distance}, cases.id) > (${cursor.distance}, ${cursor.id})` : sql`true`;
}

function toCursor({ distance, id }: NearestRow): DistanceCursor {
  return { distance, id };
}
