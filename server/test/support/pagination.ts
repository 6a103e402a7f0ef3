import type { Test } from 'supertest';
import type { Page } from '../../src/common/pagination.js';

/** Follows nextCursor to the end, and returns the items of each page. */
export async function fetchPages<Item>(createRequest: () => Test) {
  const pages: Item[][] = [];
  let cursor: string | undefined;
  do {
    const response = await createRequest().query({ cursor }).expect(200);
    const page = response.body as Page<Item>;
    pages.push(page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return pages;
}
