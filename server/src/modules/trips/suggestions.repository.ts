import type { LineString } from 'geojson';
import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary } from '../cases/cases.mapper.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { matchesCaseFilter } from '../discovery/caseConditions.js';
import type { CaseFilter } from '../discovery/discovery.schemas.js';

const SECTION_COUNT = 40;

interface LineQuery extends CaseFilter {
  line: LineString;
  radiusM: number;
  excludedIds: string[];
  limit: number;
}

/**
 * Takes the case nearest to the line from each of its sections, then the second nearest, and so on
 * up to `limit`, so that one city cannot fill the result. Only the `limit` cases around the center of
 * each section are read, so the cost is the same in a catalog of any size.
 */
export async function findCasesAlongLine(db: Database, query: LineQuery): Promise<CaseSummary[]> {
  const caseIds = sql<string>`(
    WITH route AS MATERIALIZED (SELECT ST_GeomFromGeoJSON(${JSON.stringify(query.line)}) AS line),
    candidates AS (
      SELECT DISTINCT ON (id) id, point, section
      FROM route
      CROSS JOIN generate_series(1, ${SECTION_COUNT}) AS section
      CROSS JOIN ST_LineInterpolatePoint(line, (section - 0.5) / ${SECTION_COUNT}) AS center
      CROSS JOIN LATERAL (
        SELECT id, point, map_point <-> project_to_map(ST_X(center), ST_Y(center)) AS map_distance
        FROM cases
        WHERE ${matchesCaseFilter(query)} AND id <> ALL (${query.excludedIds})
        ORDER BY map_distance
        LIMIT ${query.limit}
      ) AS nearest
      ORDER BY id, map_distance, section
    )
    SELECT id FROM candidates
    CROSS JOIN ST_Distance(point, (SELECT geography(line) FROM route), false) AS distance_m
    WHERE distance_m <= ${query.radiusM}
    ORDER BY row_number() OVER (PARTITION BY section ORDER BY distance_m), distance_m
    LIMIT ${query.limit}
  )`;
  const rows = await db
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where('id', 'in', caseIds)
    .execute();
  return rows.map(toCaseSummary);
}
