import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import { executePrepared } from '../../db/preparedStatements.js';
import type { DB } from '../../db/tables.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary, type CaseSummaryRow } from '../cases/cases.mapper.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { isApproved } from '../discovery/caseConditions.js';
import { PLACE_COLUMNS } from '../places/places.repository.js';
import type { Place } from '../places/places.schemas.js';
import type { SearchTerm } from './searchTerms.js';

export const MAX_RESULT_COUNT = 8;
// Bounds the sort, so that a common word costs the same in a catalog of any size.
const MAX_CANDIDATE_COUNT = 50;

type TextCondition = (text: string) => RawBuilder<boolean>;

// In a prepared statement, a call outside a subquery would run again for each row.
function normalizeText(text: string): RawBuilder<string> {
  return sql`(SELECT normalize_search_text(${text}))`;
}

const equalsText: TextCondition = (text) => sql`search_text = ${normalizeText(text)}`;
// Unlike LIKE, a range uses the index when the text is a parameter of a prepared statement.
const startsWithText: TextCondition = (text) => sql`(
  search_text >= ${normalizeText(text)}
  AND search_text < nullif(${normalizeText(text)}, '') || U&'\\+10FFFF')`;
const hasWordPrefixes: TextCondition = (text) =>
  sql`search_words @@ (SELECT get_word_prefix_query(${text}))`;
const resemblesText: TextCondition = (text) => sql`search_text % ${normalizeText(text)}`;
const hasSimilarWords: TextCondition = (text) => sql`search_text %> ${normalizeText(text)}`;

/** Ranks whole names, then prefixes, then word prefixes, and larger places first within each. */
export function findPlacesByWordPrefix(db: Database, terms: SearchTerm[]): Promise<Place[]> {
  const query = selectMatchingPlaces(db, terms, hasWordPrefixes)
    .orderBy(matchesAnyTerm(terms, equalsText), 'desc')
    .orderBy(matchesAnyTerm(terms, startsWithText), 'desc')
    .orderBy('population', 'desc')
    .orderBy('searchText');
  return executePrepared(db, query);
}

export function findSimilarPlaces(db: Database, term: SearchTerm): Promise<Place[]> {
  // Rounding makes near-equal similarities tie, so that population decides between them.
  const similarity = sql`round(similarity(search_text, ${normalizeText(term.text)}) * 5)`;
  const query = selectMatchingPlaces(db, [term], resemblesText)
    .orderBy(similarity, 'desc')
    .orderBy('population', 'desc');
  return executePrepared(db, query);
}

export async function findCasesByPrefix(db: Database, term: SearchTerm): Promise<CaseSummary[]> {
  const query = selectMatchingCases(db, term, startsWithText)
    .orderBy('searchText')
    .limit(sql.lit(MAX_RESULT_COUNT));
  return (await executePrepared(db, query)).map(toCaseSummary);
}

export function findCasesByWordPrefix(db: Database, term: SearchTerm): Promise<CaseSummary[]> {
  return findBestCandidates(db, term, hasWordPrefixes);
}

export function findSimilarCases(db: Database, term: SearchTerm): Promise<CaseSummary[]> {
  return db.transaction().execute(async (transaction) => {
    // The default of 0.6 misses one wrong letter in the middle of a word, as in "cemetary".
    await sql`SET LOCAL pg_trgm.word_similarity_threshold = 0.5`.execute(transaction);
    return findBestCandidates(transaction, term, hasSimilarWords);
  });
}

async function findBestCandidates(
  db: Database,
  term: SearchTerm,
  condition: TextCondition,
): Promise<CaseSummary[]> {
  const candidates = selectMatchingCases(db, term, condition)
    .select('searchText')
    .limit(sql.lit(MAX_CANDIDATE_COUNT));
  const query = db
    .selectFrom(candidates.as('candidates'))
    .selectAll()
    .orderBy(sql`word_similarity(${normalizeText(term.text)}, search_text)`, 'desc')
    .orderBy('searchText')
    .limit(sql.lit(MAX_RESULT_COUNT));
  return (await executePrepared(db, query)).map(toCaseSummary);
}

function selectMatchingPlaces(
  db: Database,
  terms: SearchTerm[],
  condition: TextCondition,
): SelectQueryBuilder<DB, 'places', Place> {
  return db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where(matchesAnyTerm(terms, condition))
    .limit(sql.lit(MAX_RESULT_COUNT));
}

function selectMatchingCases(
  db: Database,
  term: SearchTerm,
  condition: TextCondition,
): SelectQueryBuilder<DB, 'cases', CaseSummaryRow> {
  return db
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where(isApproved)
    .where(matchesAnyTerm([term], condition));
}

function matchesAnyTerm(terms: SearchTerm[], condition: TextCondition): RawBuilder<boolean> {
  const conditions = terms.map(({ text, state }) =>
    state ? sql`(${condition(text)} AND state = ${state})` : condition(text),
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}
