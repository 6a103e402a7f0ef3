import { sql } from 'kysely';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { toGeography } from '../../db/geography.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { matchesCaseFilter } from '../discovery/caseConditions.js';
import type { CaseFilter } from '../discovery/discovery.schemas.js';

const RANDOM_CENTER_COUNT = 12;
const CASES_PER_CENTER = 32;

export interface CandidateCase extends Pick<
  CaseSummary,
  'id' | 'locality' | 'accessLat' | 'accessLng'
> {
  isFound: boolean;
}

interface CandidateQuery extends CaseFilter {
  userId: string;
  origin: Coordinates;
  radiusM: number;
}

/**
 * Lists matching cases within `radiusM`, nearest first: those that the user has Found, and the others
 * nearest to the origin and to random centers. The cost is the same in a catalog of any size.
 */
export function findCandidates(db: Database, query: CandidateQuery): Promise<CandidateCase[]> {
  const origin = toGeography(query.origin);
  const foundIds = sql`SELECT case_id FROM found_marks WHERE user_id = ${query.userId}`;
  const centers = sql`
    SELECT geometry(${origin}) AS center
    UNION ALL
    SELECT geometry(ST_Project(${origin}, ${query.radiusM} * random() ^ 2, 2 * pi() * random()))
    FROM generate_series(1, ${RANDOM_CENTER_COUNT})`;
  const otherIds = sql`
    SELECT nearest.id FROM (${centers}) AS centers
    CROSS JOIN LATERAL (
      SELECT id FROM cases
      WHERE ${matchesCaseFilter(query)} AND id NOT IN (${foundIds})
      ORDER BY map_point <-> project_to_map(ST_X(center), ST_Y(center))
      LIMIT ${CASES_PER_CENTER}
    ) AS nearest`;
  const distanceM = sql<number>`point <-> ${origin}`;
  return db
    .selectFrom('cases')
    .select(['id', 'locality', 'accessLat', 'accessLng'])
    .select(sql<boolean>`id IN (${foundIds})`.as('isFound'))
    .where(sql<boolean>`id = ANY (ARRAY(${foundIds} UNION ${otherIds}))`)
    .where(matchesCaseFilter(query))
    .where(distanceM, '<=', query.radiusM)
    .orderBy(distanceM)
    .execute();
}
