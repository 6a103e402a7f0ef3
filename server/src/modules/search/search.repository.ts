import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../db/database.js';
import type { DB } from '../../db/tables.js';
import { CASE_SUMMARY_COLUMNS, toCaseSummary, type CaseSummaryRow } from '../cases/cases.mapper.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { PLACE_COLUMNS } from '../places/places.repository.js';
import type { Place } from '../places/places.schemas.js';
import type { SearchTerm } from './searchTerms.js';

export const MAX_RESULT_COUNT = 8;
// Bounds the sort, so that a common word costs the same in a catalog of any size.
const MAX_CANDIDATE_COUNT = 50;

type TextCondition = (text: string) => RawBuilder<boolean>;

const equalsText: TextCondition = (text) => sql`search_text = normalize_search_text(${text})`;
const startsWithText: TextCondition = (text) =>
  sql`search_text LIKE nullif(normalize_search_text(${text}), '') || '%'`;
const hasWordPrefixes: TextCondition = (text) =>
  sql`search_words @@ get_word_prefix_query(${text})`;
const resemblesText: TextCondition = (text) => sql`search_text % normalize_search_text(${text})`;
const hasSimilarWords: TextCondition = (text) => sql`search_text %> normalize_search_text(${text})`;

/** Ranks whole names, then prefixes, then word prefixes, and larger places first within each. */
export function findPlacesByWordPrefix(db: Database, terms: SearchTerm[]): Promise<Place[]> {
  return db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where(matchesAnyTerm(terms, hasWordPrefixes))
    .orderBy(matchesAnyTerm(terms, equalsText), 'desc')
    .orderBy(matchesAnyTerm(terms, startsWithText), 'desc')
    .orderBy('population', 'desc')
    .orderBy('searchText')
    .limit(MAX_RESULT_COUNT)
    .execute();
}

export function findSimilarPlaces(db: Database, term: SearchTerm): Promise<Place[]> {
  // Rounding makes near-equal similarities tie, so that population decides between them.
  const similarity = sql`round(similarity(search_text, normalize_search_text(${term.text})) * 5)`;
  return db
    .selectFrom('places')
    .select(PLACE_COLUMNS)
    .where(matchesAnyTerm([term], resemblesText))
    .orderBy(similarity, 'desc')
    .orderBy('population', 'desc')
    .limit(MAX_RESULT_COUNT)
    .execute();
}

export async function findCasesByPrefix(db: Database, term: SearchTerm): Promise<CaseSummary[]> {
  const rows = await selectMatchingCases(db, term, startsWithText)
    .orderBy('searchText')
    .limit(MAX_RESULT_COUNT)
    .execute();
  return rows.map(toCaseSummary);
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
    .limit(MAX_CANDIDATE_COUNT);
  const rows = await db
    .selectFrom(candidates.as('candidates'))
    .selectAll()
    .orderBy(sql`word_similarity(normalize_search_text(${term.text}), search_text)`, 'desc')
    .orderBy('searchText')
    .limit(MAX_RESULT_COUNT)
    .execute();
  return rows.map(toCaseSummary);
}

function selectMatchingCases(
  db: Database,
  { text, state }: SearchTerm,
  condition: TextCondition,
): SelectQueryBuilder<DB, 'cases', CaseSummaryRow> {
  const query = db
    .selectFrom('cases')
    .select(CASE_SUMMARY_COLUMNS)
    .where('status', '=', 'approved')
    .where(condition(text));
  return state ? query.where('locality', 'like', `%, ${state}`) : query;
}

function matchesAnyTerm(terms: SearchTerm[], condition: TextCondition): RawBuilder<boolean> {
  const conditions = terms.map(({ text, state }) =>
    state ? sql`(${condition(text)} AND state = ${state})` : condition(text),
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}
