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
  const nearest = selectNearest(db, sql`cases.point <-> ${toGeography(query)}`, query);
  const rows = await db
    .selectFrom(nearest.as('nearest'))
    .selectAll()
    .where('distance', '<=', query.radiusMi * METERS_PER_MILE)
    .orderBy('distance')
    .orderBy('id')
    .execute();
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, toCursor);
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
  const nearest = splitAtAntimeridian(query.bbox).map((part) =>
    selectNearest(db, getDistanceFromCenter(query.bbox, part), query).where(isInBoundingBox(part)),
  );
  const { rows } = await sql<NearestRow>`
    SELECT * FROM (${sql.join(nearest, sql` UNION ALL `)}) AS nearest
    ORDER BY distance, id`.execute(db);
  const { items, nextCursor } = createPage(rows, PAGE_SIZE, toCursor);
  return { items: items.map(toCaseSummary), nextCursor };
}

// A radius filter or an id tie-break in this query would replace the nearest-neighbor index scan
// with a sort of every match, so callers apply both outside it.
function selectNearest(
  db: Database,
  distance: RawBuilder<number>,
  { cursor, ...filter }: CaseFilter & { cursor?: DistanceCursor },
): NearestQuery {
  const query = db
    .selectFrom('cases')
    .select([...CASE_SUMMARY_COLUMNS, distance.as('distance')])
    .where(matchesCaseFilter(filter))
    .orderBy('distance')
    .fetch(PAGE_SIZE + 1, 'with ties');
  return cursor ? query.where(isAfterCursor(distance, cursor)) : query;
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
