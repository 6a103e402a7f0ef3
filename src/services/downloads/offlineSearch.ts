import { uniqBy } from 'es-toolkit/array';

import type { SearchResults } from '@/models/case';
import type { DownloadIndex } from '@/models/download';
import type { SearchTerm } from '@/utils/searchText';

const MAX_RESULT_COUNT = 8;
const MATCH_SCORES = { none: 0, wordPrefixes: 1, prefix: 2, exact: 3 };

interface SearchItem {
  searchText: string;
  population?: number;
}

/** A quick first pass: keeps the items with a word that starts like one of `terms`. */
export function selectCandidates<Item extends SearchItem>(
  items: Item[],
  terms: SearchTerm[],
): Item[] {
  // A normalized word has only letters and digits, so it needs no escaping.
  const pattern = new RegExp(`(?:^| )(?:${terms.map(({ text }) => text.split(' ')[0]).join('|')})`);
  return items.filter(({ searchText }) => pattern.test(searchText));
}

function createScorer({ text }: SearchTerm): (searchText: string) => number {
  const words = text.split(' ');
  return (searchText) => {
    if (searchText === text) return MATCH_SCORES.exact;
    if (searchText.startsWith(text)) return MATCH_SCORES.prefix;
    const hasWordPrefixes = words.every(
      (word) => searchText.startsWith(word) || searchText.includes(` ${word}`),
    );
    return hasWordPrefixes ? MATCH_SCORES.wordPrefixes : MATCH_SCORES.none;
  };
}

/** Best first. An item that matches two terms appears twice. */
function findMatches<Item extends SearchItem>(
  items: Item[],
  terms: SearchTerm[],
  isInState: (item: Item, state: string) => boolean,
): Item[] {
  const matches: { item: Item; score: number }[] = [];
  for (const term of terms) {
    const getScore = createScorer(term);
    for (const item of items) {
      if (term.state !== undefined && !isInState(item, term.state)) continue;
      const score = getScore(item.searchText);
      if (score !== MATCH_SCORES.none) matches.push({ item, score });
    }
  }
  matches.sort(
    (first, second) =>
      second.score - first.score ||
      (second.item.population ?? 0) - (first.item.population ?? 0) ||
      (first.item.searchText < second.item.searchText ? -1 : 1),
  );
  return matches.map(({ item }) => item);
}

/** Matches as the server does, except for misspellings and ZIP codes. */
export function searchIndex({ cases, places }: DownloadIndex, terms: SearchTerm[]): SearchResults {
  const placeMatches = findMatches(places, terms, (place, state) => place.state === state);
  const caseMatches = findMatches(cases, terms, ({ locality }, state) =>
    locality.endsWith(`, ${state}`),
  );
  const uniquePlaces = uniqBy(placeMatches, ({ kind, name, state }) => `${kind} ${name} ${state}`);
  return {
    places: uniquePlaces
      .slice(0, MAX_RESULT_COUNT)
      .map(({ kind, name, state, lat, lng }) => ({ kind, name, state, lat, lng })),
    cases: uniqBy(caseMatches, ({ id }) => id).slice(0, MAX_RESULT_COUNT),
  };
}
