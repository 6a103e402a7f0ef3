import {
  sql,
  type Expression,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { METERS_PER_MILE, splitAtAntimeridian } from '../../common/geo.js';
import { createPage, type Page } from '../../common/pagination.js';
import type { BoundingBox } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { toGeography } from '../../db/geography.js';
import type { DB } from '../../db/tables.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary, type CaseSummaryRow } from '../cases/cases.mapper.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { isInBoundingBox, matchesCaseFilter } from './caseConditions.js';
import type {
  CaseFilter,
  DistanceCursor,
  InViewQuery,
  NearbyCase,
  NearbyQuery,
} from './discovery.schemas.js';

const PAGE_SIZE = 50;

type NearestRow = CaseSummaryRow & { distance: number };
type NearestQuery = SelectQueryBuilder<DB, 'cases', NearestRow>;

/** Lists cases within `radiusMi`, by haversine distance to the case point. */
export async function findNearbyCases(db: Database, query: NearbyQuery): Promise<Page<NearbyCase>> {
  const scans = createIndexScans(db, sql`cases.point <-> ${toGeography(query)}`, query);
  const rows = await mergeIndexScans(db, scans);
  const rowsInRadius = rows.filter((row) => row.distance <= query.radiusMi * METERS_PER_MILE);
  const { items, nextCursor } = createPage(rowsInRadius, PAGE_SIZE, toCursor);
  return {
    items: items.map((row) => ({ ...toCaseSummary(row), distanceM: row.distance })),
    nextCursor,
  };
}

/** Lists cases in `bbox`, by distance from its center as the map draws it. */
export async function findCasesInView(
  db: Database,
  query: InViewQuery,
): Promise<Page<CaseSummary>> {
  const scans = splitAtAntimeridian(query.bbox).flatMap((part) => {
    const distance = getDistanceFromCenter(query.bbox, part);
    return createIndexScans(db, distance, query).map((scan) => scan.where(isInBoundingBox(part)));
  });
  const { items, nextCursor } = createPage(await mergeIndexScans(db, scans), PAGE_SIZE, toCursor);
  return { items: items.map(toCaseSummary), nextCursor };
}

// A radius filter or an id tie-break here would replace the nearest-neighbor index scan with a sort
// of every match. Each category has its own scan, because an ordered GiST scan cannot apply IN.
function createIndexScans(
  db: Database,
  distance: RawBuilder<number>,
  { categories, accessType, cursor }: CaseFilter & { cursor?: DistanceCursor },
): NearestQuery[] {
  let scan = db
    .selectFrom('cases')
    .select([...CASE_SUMMARY_COLUMNS, distance.as('distance')])
    .where(matchesCaseFilter({ accessType }))
    .orderBy('distance')
    .fetch(PAGE_SIZE + 1, 'with ties');
  if (cursor) scan = scan.where(isAfterCursor(distance, cursor));
  if (!categories?.length) return [scan];
  return [...new Set(categories)].map((category) => scan.where('category', '=', category));
}

async function mergeIndexScans(db: Database, scans: NearestQuery[]): Promise<NearestRow[]> {
  const { rows } = await sql<NearestRow>`
    SELECT * FROM (${sql.join(scans, sql` UNION ALL `)}) AS nearest
    ORDER BY distance, id
    LIMIT ${PAGE_SIZE + 1}`.execute(db);
  return rows;
}

function isAfterCursor(distance: RawBuilder<number>, cursor: DistanceCursor): Expression<SqlBool> {
  return sql`(${distance}, cases.id) > (${cursor.distance}, ${cursor.id})`;
}

function getDistanceFromCenter(bbox: BoundingBox, part: BoundingBox): RawBuilder<number> {
  // Unwrap the edge that lies across the antimeridian from `part`.
  const west = part.west === bbox.west ? bbox.west : bbox.west - 360;
  const east = part.east === bbox.east ? bbox.east : bbox.east + 360;
  const centerLng = (west + east) / 2;
  const centerLat = (bbox.south + bbox.north) / 2;
  return sql`cases.map_point <-> project_to_map(${centerLng}, ${centerLat})`;
}

function toCursor({ distance, id }: NearestRow): DistanceCursor {
  return { distance, id };
}
