import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary } from '../cases/cases.mapper.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { matchesCaseFilter } from '../discovery/caseConditions.js';
import type { CaseFilter } from '../discovery/discovery.schemas.js';
import type { CorridorSection } from '../routing/corridor.js';

interface CorridorQuery extends CaseFilter {
  sections: CorridorSection[];
  radiusM: number;
  excludedIds: string[];
  limit: number;
}

/**
 * Takes the nearest case of each section, then the second nearest, and so on up to `limit`, so that
 * one city cannot fill the result.
 */
export async function findCasesAlongCorridor(
  db: Database,
  query: CorridorQuery,
): Promise<CaseSummary[]> {
  const caseIds = sql<string>`(
    SELECT nearest.id
    FROM json_array_elements(${JSON.stringify(query.sections)}) AS section_json
    CROSS JOIN geography(ST_GeomFromGeoJSON(section_json)) AS section
    CROSS JOIN LATERAL (
      SELECT id, point <-> section AS distance_m,
        row_number() OVER (ORDER BY point <-> section) AS rank
      FROM cases
      WHERE ${matchesCaseFilter(query)}
        AND id <> ALL (${query.excludedIds})
        AND ST_DWithin(point, section, ${query.radiusM}, false)
      ORDER BY distance_m
      LIMIT ${query.limit}
    ) AS nearest
    GROUP BY nearest.id
    ORDER BY min(rank), min(distance_m)
    LIMIT ${query.limit}
  )`;
  const rows = await db
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where('id', 'in', caseIds)
    .execute();
  return rows.map(toCaseSummary);
}
