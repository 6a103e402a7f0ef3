import { deburr } from 'es-toolkit/string';

import { STATE_NAMES } from '@/constants/states';
import type { CaseSummary } from '@/models/case';
import type { Searchable } from '@/models/download';

import { toCaseSummary } from './case';

const ABBREVIATIONS = new Map([
  ['st', 'saint'],
  ['ste', 'sainte'],
  ['ft', 'fort'],
  ['mt', 'mount'],
]);

/** Each way to write a state, longest first: "west virginia" must match before "virginia". */
const STATE_SPELLINGS = Object.entries(STATE_NAMES)
  .flatMap(([state, name]) =>
    [name, state, [...state].join(' ')].map((text) => ({ state, text: text.toLowerCase() })),
  )
  .sort((first, second) => second.text.length - first.text.length);

export interface SearchTerm {
  /** Normalized. */
  text: string;
  /** A postal code that restricts the matches. */
  state?: string;
}

function splitWords(text: string): string[] {
  const foldedText = deburr(text)
    .toLowerCase()
    .replace(/['‘’ʻʼ]/g, '')
    .replaceAll('&', ' and ');
  return foldedText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

/**
 * Equals the server's `normalize_search_text`. The last word is never expanded, so that
 * "mothman st" stays a prefix of "mothman statue".
 */
export function normalizeSearchText(text: string): string {
  return splitWords(text)
    .map((word, index, words) => (index < words.length - 1 && ABBREVIATIONS.get(word)) || word)
    .join(' ');
}

/** Each reading of `query`: "port washington" is a name, and also any "port" in Washington. */
export function parseSearchTerms(query: string): SearchTerm[] {
  const foldedQuery = splitWords(query).join(' ');
  if (foldedQuery === '') return [];
  const literalTerm = { text: normalizeSearchText(foldedQuery) };
  const spelling = STATE_SPELLINGS.find(({ text }) => ` ${foldedQuery}`.endsWith(` ${text}`));
  if (!spelling) return [literalTerm];

  const { state } = spelling;
  const name = foldedQuery.slice(0, -spelling.text.length) || (STATE_NAMES[state] ?? state);
  return [literalTerm, { text: normalizeSearchText(name), state }];
}

export function toSearchableCase(source: CaseSummary): Searchable<CaseSummary> {
  return { ...toCaseSummary(source), searchText: normalizeSearchText(source.title) };
}
