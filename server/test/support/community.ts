import type { Insertable } from 'kysely';
import sharp from 'sharp';
import type { Database } from '../../src/db/database.js';
import type { Comments } from '../../src/db/tables.js';
import type { Photo } from '../../src/modules/photos/photos.schemas.js';
import { createTestCase, createTestUser, TEST_POINT } from './factories.js';
import type { TestServer } from './testServer.js';

type Api = TestServer['api'];
export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

/** A valid body for POST /cases, equal to the default of `createTestCase`. */
export function buildCaseForm(overrides: object = {}) {
  return {
    title: 'The Lantern at Mill Creek',
    category: 'ghost_lore',
    story: 'Drivers report a swinging light that follows the creek after dark.',
    ...TEST_POINT,
    accessLat: TEST_POINT.lat,
    accessLng: TEST_POINT.lng,
    accessNote: 'Visible from the public sidewalk.',
    ...overrides,
  };
}

/** Creates a comment, by default with an author and a case of its own. */
export async function createTestComment(
  db: Database,
  overrides: Partial<Insertable<Comments>> = {},
) {
  const caseId = overrides.caseId ?? (await createTestCase(db)).id;
  const authorId = overrides.authorId ?? (await createTestUser(db)).id;
  return db
    .insertInto('comments')
    .values({ caseId, authorId, text: 'Worth the detour.', ...overrides })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function createTestImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'black' } });
}

export function postPhoto(api: Api, user: TestUser, content: Buffer) {
  return api.post('/photos').set(user.headers).attach('photo', content, 'photo.jpg');
}

export async function uploadTestPhoto(api: Api, user: TestUser) {
  const content = await createTestImage().jpeg().toBuffer();
  const response = await postPhoto(api, user, content).expect(201);
  return response.body as Photo;
}
