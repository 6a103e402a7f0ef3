import type { Database } from '../../db/database.js';
import { findZipCode } from '../places/places.repository.js';
import { STATE_NAMES } from '../places/states.js';
import { findPrefixMatches, findSimilarCases, findSimilarPlaces } from './search.repository.js';
import type { SearchResults } from './search.schemas.js';
import { parseSearchTerms, parseZipCode, type SearchTerm } from './searchTerms.js';

export async function searchPlacesAndCases(db: Database, query: string): Promise<SearchResults> {
  const zipCode = parseZipCode(query);
  const zipCodePlace = zipCode && (await findZipCode(db, zipCode));
  if (zipCodePlace) return { places: [zipCodePlace], cases: [] };

  const terms = parseSearchTerms(query);
  const results = await findPrefixMatches(db, [...terms, ...expandStateCode(query)], terms);
  if (results.places.length > 0 || results.cases.length > 0) return results;

  return searchBySimilarity(db, terms.find((term) => term.state) ?? { text: query });
}

function expandStateCode(query: string): SearchTerm[] {
  const state = query.toUpperCase();
  const stateName = STATE_NAMES[state];
  return stateName ? [{ text: stateName, state }] : [];
}

async function searchBySimilarity(db: Database, term: SearchTerm): Promise<SearchResults> {
  const [places, cases] = await Promise.all([
    findSimilarPlaces(db, term),
    findSimilarCases(db, term),
  ]);
  return { places, cases };
}
