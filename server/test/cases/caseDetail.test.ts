import { describe, expect, it } from 'vitest';
import { createTestCase, createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

const CASE_ID = '00000000-0000-4000-8000-000000000007';
const PHOTO_ID = '00000000-0000-4000-8000-0000000000aa';

describe('GET /cases/:id', () => {
  it('returns an approved case in full', async () => {
    await createTestCase(db, {
      id: CASE_ID,
      accessLat: 38.845,
      accessType: 'daylight',
      coverScene: 'bridge',
      safetyNote: 'The bank is steep.',
      credit: 'County archive',
      photoIds: [PHOTO_ID],
      createdAt: new Date('2025-10-31T20:00:00Z'),
    });

    const response = await api.get(`/cases/${CASE_ID}`);

    expect(response.body).toEqual({
      id: CASE_ID,
      title: 'The Lantern at Mill Creek',
      category: 'ghost_lore',
      locality: 'Point Pleasant, WV',
      lat: 38.8445,
      lng: -82.1371,
      accessLat: 38.845,
      accessLng: -82.1371,
      verification: 'unverified',
      accessType: 'daylight',
      coverScene: 'bridge',
      thumbnailUrl: `/photos/${PHOTO_ID}/thumbnail`,
      story: 'Drivers report a swinging light that follows the creek after dark.',
      accessNote: 'Visible from the public sidewalk.',
      safetyNote: 'The bank is steep.',
      credit: 'County archive',
      accessCheckedAt: null,
      photoUrls: [`/photos/${PHOTO_ID}`],
      status: 'approved',
      rejectReason: null,
      authorId: null,
      geohash: 'dnvsfz',
      createdAt: '2025-10-31T20:00:00.000Z',
    });
  });

  it("derives a missing coverScene from the id, among the category's scenes", async () => {
    await createTestCase(db, { id: CASE_ID, category: 'cryptid', coverScene: null });

    const response = await api.get(`/cases/${CASE_ID}`);

    expect(response.body.coverScene).toBe('winged_figure');
  });

  it("credits a submitted case to its author's display name, without the email", async () => {
    const author = await createTestUser(db, { displayName: 'Night Driver' });
    const { id } = await createTestCase(db, { authorId: author.id });

    const response = await api.get(`/cases/${id}`);

    expect(response.body.credit).toBe('Night Driver');
    expect(response.text).not.toContain(author.email);
  });

  it('returns 404 for an unknown id', async () => {
    const response = await api.get(`/cases/${CASE_ID}`);

    expect(response.body).toMatchObject({ status: 404, code: 'case_not_found' });
  });

  describe.each(['pending', 'rejected', 'unpublished'])('with status %s', (status) => {
    it('returns 404 to an anonymous caller', async () => {
      const { id } = await createTestCase(db, { status });

      const response = await api.get(`/cases/${id}`);

      expect(response.status).toBe(404);
    });

    it('returns 404 to another user', async () => {
      const user = await createTestUser(db);
      const { id } = await createTestCase(db, { status });

      const response = await api.get(`/cases/${id}`).set(user.headers);

      expect(response.status).toBe(404);
    });

    it('returns the case to its author', async () => {
      const author = await createTestUser(db);
      const { id } = await createTestCase(db, { status, authorId: author.id });

      const response = await api.get(`/cases/${id}`).set(author.headers);

      expect(response.body).toMatchObject({ id, status });
    });

    it('returns the case to a moderator', async () => {
      const moderator = await createTestUser(db, { role: 'moderator' });
      const { id } = await createTestCase(db, { status });

      const response = await api.get(`/cases/${id}`).set(moderator.headers);

      expect(response.body).toMatchObject({ id, status });
    });
  });
});
