import { sql, type SelectQueryBuilder } from 'kysely';
import type { Coordinates } from '../../common/schemas.js';
import type { Database } from '../../db/database.js';
import { toGeography } from '../../db/geography.js';
import type { DB } from '../../db/tables.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { matchesCaseFilter } from '../discovery/caseConditions.js';
import type { CaseFilter } from '../discovery/discovery.schemas.js';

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

export function findNearestCandidates(
  db: Database,
  query: CandidateQuery,
  limit: number,
): Promise<CandidateCase[]> {
  return selectCandidates(db, query)
    .orderBy(sql`point <-> ${toGeography(query.origin)}`)
    .limit(limit)
    .execute();
}

/**
 * Samples cases that are not Found first. The weight of 1 / distance² offsets the larger area at a
 * greater distance, where a uniform sample would fall and leave room for few stops.
 */
export function sampleCandidates(
  db: Database,
  query: CandidateQuery,
  limit: number,
): Promise<CandidateCase[]> {
  return selectCandidates(db, query)
    .orderBy('isFound')
    .orderBy(sql`random() * (point <-> ${toGeography(query.origin)}) ^ 2`)
    .limit(limit)
    .execute();
}

function selectCandidates(
  db: Database,
  query: CandidateQuery,
): SelectQueryBuilder<DB, 'cases', CandidateCase> {
  const isFound = sql<boolean>`id IN (SELECT case_id FROM found_marks WHERE user_id = ${query.userId})`;
  return db
    .selectFrom('cases')
    .select(['id', 'locality', 'accessLat', 'accessLng', isFound.as('isFound')])
    .where(matchesCaseFilter(query))
    .where(sql<boolean>`ST_DWithin(point, ${toGeography(query.origin)}, ${query.radiusM}, false)`);
}
