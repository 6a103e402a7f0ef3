import { uniqBy } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import { executePrepared, toRowArray } from '../../db/preparedStatements.js';
import {
  CASE_SUMMARY_SELECT_LIST,
  toCaseSummary,
  type CaseSummaryRow,
} from '../cases/cases.mapper.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { PLACE_SELECT_LIST } from '../places/places.repository.js';
import type { Place } from '../places/places.schemas.js';
import type { SearchResults } from './search.schemas.js';
import type { SearchTerm } from './searchTerms.js';
import {
  equalsText,
  hasSimilarWords,
  hasWordPrefixes,
  matchesAnyTerm,
  normalizeText,
  resemblesText,
  startsWithText,
  type TextCondition,
} from './textConditions.js';

export const MAX_RESULT_COUNT = 8;
const RESULT_LIMIT = sql.lit(MAX_RESULT_COUNT);
// Bounds the sort, so that a common word costs the same in a catalog of any size.
const CANDIDATE_LIMIT = sql.lit(50);

/**
 * One statement, because a round trip costs more than a subquery. The word prefixes of titles are
 * searched only if the prefixes leave room.
 */
export async function findPrefixMatches(
  db: Database,
  placeTerms: SearchTerm[],
  caseTerms: SearchTerm[],
): Promise<SearchResults> {
  const wordPrefixQueries = caseTerms.map((term) => selectBestCandidates(term, hasWordPrefixes));
  const query = sql<{ places: Place[]; cases: CaseSummaryRow[] }>`
    WITH prefix_matches AS MATERIALIZED (
      SELECT ${concatenateRows(caseTerms.map(selectCasesByPrefix))} AS items)
    SELECT ${toRowArray(selectPlacesByWordPrefix(placeTerms))} AS places,
      CASE WHEN cardinality(items) = ${sql.lit(MAX_RESULT_COUNT * caseTerms.length)}
        THEN items ELSE items || ${concatenateRows(wordPrefixQueries)} END AS cases
    FROM prefix_matches`;
  const [{ places = [], cases = [] } = {}] = await executePrepared(db, query);
  const caseRows = uniqBy(cases, (row) => row.id).slice(0, MAX_RESULT_COUNT);
  return { places, cases: caseRows.map(toCaseSummary) };
}

export function findSimilarPlaces(db: Database, term: SearchTerm): Promise<Place[]> {
  // Rounding makes near-equal similarities tie, so that population decides between them.
  const query = sql<Place>`
    SELECT ${PLACE_SELECT_LIST} FROM places
    WHERE ${matchesAnyTerm([term], resemblesText)}
    ORDER BY round(similarity(search_text, ${normalizeText(term.text)}) * 5) DESC, population DESC
    LIMIT ${RESULT_LIMIT}`;
  return executePrepared(db, query);
}

export function findSimilarCases(db: Database, term: SearchTerm): Promise<CaseSummary[]> {
  return db.transaction().execute(async (transaction) => {
    // The default of 0.6 misses one wrong letter in the middle of a word, as in "cemetary".
    await sql`SET LOCAL pg_trgm.word_similarity_threshold = 0.5`.execute(transaction);
    const rows = await executePrepared(transaction, selectBestCandidates(term, hasSimilarWords));
    return rows.map(toCaseSummary);
  });
}

/** Ranks whole names, then prefixes, then word prefixes, and larger places first within each. */
function selectPlacesByWordPrefix(terms: SearchTerm[]): RawBuilder<Place> {
  return sql`
    SELECT ${PLACE_SELECT_LIST} FROM places
    WHERE ${matchesAnyTerm(terms, hasWordPrefixes)}
    ORDER BY ${matchesAnyTerm(terms, equalsText)} DESC,
      ${matchesAnyTerm(terms, startsWithText)} DESC, population DESC, search_text
    LIMIT ${RESULT_LIMIT}`;
}

function selectCasesByPrefix(term: SearchTerm): RawBuilder<CaseSummaryRow> {
  return sql`${selectMatchingCases(term, startsWithText)} ORDER BY search_text LIMIT ${RESULT_LIMIT}`;
}

function selectBestCandidates(
  term: SearchTerm,
  condition: TextCondition,
): RawBuilder<CaseSummaryRow> {
  return sql`
    SELECT * FROM (${selectMatchingCases(term, condition)} LIMIT ${CANDIDATE_LIMIT}) AS candidates
    ORDER BY word_similarity(${normalizeText(term.text)}, search_text) DESC, search_text
    LIMIT ${RESULT_LIMIT}`;
}

function selectMatchingCases(
  term: SearchTerm,
  condition: TextCondition,
): RawBuilder<CaseSummaryRow> {
  return sql`
    SELECT ${CASE_SUMMARY_SELECT_LIST}, search_text FROM cases
    WHERE status = 'approved' AND ${matchesAnyTerm([term], condition)}`;
}

function concatenateRows<Row>(queries: RawBuilder<Row>[]): RawBuilder<Row[]> {
  return sql`${sql.join(queries.map(toRowArray), sql` || `)}`;
}
