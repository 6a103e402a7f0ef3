import { STATE_NAMES } from '../places/states.js';

export interface SearchTerm {
  text: string;
  /** A postal code that restricts the matches. */
  state?: string;
}

const STATES_BY_SUFFIX = new Map(
  Object.entries(STATE_NAMES).flatMap(([state, name]) => {
    const dottedCode = state.split('').join(' ');
    return [name, state, dottedCode].map((suffix) => [suffix.toLowerCase(), state] as const);
  }),
);

/**
 * Returns each reading of `query`. One that ends in a state has two, because "Port Washington" is
 * a town in New York and also any "Port" in Washington.
 */
export function parseSearchTerms(query: string): SearchTerm[] {
  const words = query
    .toLowerCase()
    .split(/[\s,.]+/)
    .filter(Boolean);
  for (let index = 0; index < words.length; index++) {
    const state = STATES_BY_SUFFIX.get(words.slice(index).join(' '));
    // "West Virginia" is a whole state name, not a "West" in Virginia.
    if (state && index === 0) break;
    if (state) return [{ text: query }, { text: words.slice(0, index).join(' '), state }];
  }
  return [{ text: query }];
}

/** Returns the five digits of a ZIP or ZIP+4 code that ends `query`. */
export function parseZipCode(query: string): string | undefined {
  return /\b(\d{5})(-\d{4})?$/.exec(query)?.[1];
}
