import type { Database } from '../../db/database.js';
import type { CaseSummary } from '../cases/cases.schemas.js';
import { findZipCode } from '../places/places.repository.js';
import { STATE_NAMES } from '../places/states.js';
import {
  findCasesByPrefix,
  findCasesByWordPrefix,
  findPlacesByWordPrefix,
  findSimilarCases,
  findSimilarPlaces,
  MAX_RESULT_COUNT,
} from './search.repository.js';
import type { SearchResults } from './search.schemas.js';
import { parseSearchTerms, parseZipCode, type SearchTerm } from './searchTerms.js';

export async function searchPlacesAndCases(db: Database, query: string): Promise<SearchResults> {
  const zipCode = parseZipCode(query);
  const zipCodePlace = zipCode && (await findZipCode(db, zipCode));
  if (zipCodePlace) return { places: [zipCodePlace], cases: [] };

  const terms = parseSearchTerms(query);
  const [places, cases] = await Promise.all([
    findPlacesByWordPrefix(db, [...terms, ...expandStateCode(query)]),
    findCasesByTitle(db, terms),
  ]);
  if (places.length > 0 || cases.length > 0) return { places, cases };

  return searchBySimilarity(db, terms.find((term) => term.state) ?? { text: query });
}

function expandStateCode(query: string): SearchTerm[] {
  const state = query.toUpperCase();
  const stateName = STATE_NAMES[state];
  return stateName ? [{ text: stateName, state }] : [];
}

async function findCasesByTitle(db: Database, terms: SearchTerm[]): Promise<CaseSummary[]> {
  const casesById = new Map<string, CaseSummary>();
  for (const findCases of [findCasesByPrefix, findCasesByWordPrefix]) {
    if (casesById.size >= MAX_RESULT_COUNT) break;
    const matches = await Promise.all(terms.map((term) => findCases(db, term)));
    for (const match of matches.flat()) casesById.set(match.id, match);
  }
  return [...casesById.values()].slice(0, MAX_RESULT_COUNT);
}

async function searchBySimilarity(db: Database, term: SearchTerm): Promise<SearchResults> {
  const [places, cases] = await Promise.all([
    findSimilarPlaces(db, term),
    findSimilarCases(db, term),
  ]);
  return { places, cases };
}
