// Conditions on the search columns, which the places and cases tables share.
import { sql, type RawBuilder } from 'kysely';
import type { SearchTerm } from './searchTerms.js';

export type TextCondition = (text: string) => RawBuilder<boolean>;

// In a prepared statement, a call outside a subquery would run again for each row.
export function normalizeText(text: string): RawBuilder<string> {
  return sql`(SELECT normalize_search_text(${text}))`;
}

export const equalsText: TextCondition = (text) => sql`search_text = ${normalizeText(text)}`;
// Unlike LIKE, a range uses the index when the text is a parameter of a prepared statement.
export const startsWithText: TextCondition = (text) => sql`(
  search_text >= ${normalizeText(text)}
  AND search_text < nullif(${normalizeText(text)}, '') || U&'\\+10FFFF')`;
export const hasWordPrefixes: TextCondition = (text) =>
  sql`search_words @@ (SELECT get_word_prefix_query(${text}))`;
export const resemblesText: TextCondition = (text) => sql`search_text % ${normalizeText(text)}`;
export const hasSimilarWords: TextCondition = (text) => sql`search_text %> ${normalizeText(text)}`;

export function matchesAnyTerm(terms: SearchTerm[], condition: TextCondition): RawBuilder<boolean> {
  const conditions = terms.map(({ text, state }) =>
    state ? sql`(${condition(text)} AND state = ${state})` : condition(text),
  );
  return sql`(${sql.join(conditions, sql` OR `)})`;
}
