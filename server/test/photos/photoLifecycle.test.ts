import { readdir } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { runCleanupJobs } from '../../src/cleanup.js';
import type { CaseStatus } from '../../src/db/tables.js';
import { updateCase } from '../../src/modules/cases/cases.repository.js';
import { buildCaseForm, uploadTestPhoto } from '../support/community.js';
import { createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db, dependencies } = await setUpTestServer();

async function createCaseWithPhoto(status: CaseStatus) {
  const author = await createTestUser(db);
  const photo = await uploadTestPhoto(api, author);
  const form = buildCaseForm({ photoIds: [photo.id] });
  const { body } = await api.post('/cases').set(author.headers).send(form);
  await updateCase(db, body.id, { status });
  return { author, photo, caseId: body.id };
}

async function setPhotoAge(ageH: number) {
  const createdAt = new Date(Date.now() - ageH * 3_600_000);
  await db.updateTable('photos').set({ createdAt }).execute();
}

function listPhotoFiles() {
  return readdir(dependencies.config.PHOTO_DIRECTORY);
}

describe('GET /photos/:id', () => {
  it.each([
    ['approved', 200],
    ['pending', 404],
    ['rejected', 404],
    ['unpublished', 404],
  ] as const)(
    'with case status %s answers an anonymous caller %i',
    async (status, expectedStatus) => {
      const { photo } = await createCaseWithPhoto(status);

      const response = await api.get(photo.url);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it.each([
    ['approved', 'public, max-age=3600'],
    ['pending', 'no-store'],
  ] as const)('with case status %s sets Cache-Control to %s', async (status, expectedHeader) => {
    const { photo, author } = await createCaseWithPhoto(status);

    const response = await api.get(photo.url).set(author.headers);

    expect(response.headers['cache-control']).toBe(expectedHeader);
  });

  it('answers 304 to If-None-Match with its ETag', async () => {
    const { photo } = await createCaseWithPhoto('approved');
    const { etag } = (await api.get(photo.url)).headers;

    const response = await api.get(photo.url).set('If-None-Match', etag);

    expect(response.status).toBe(304);
  });

  it.each([
    [true, 200],
    [false, 404],
  ])(
    "after a moderator's edit with isPhotoKept %s answers %i",
    async (isPhotoKept, expectedStatus) => {
      const { photo, caseId } = await createCaseWithPhoto('approved');
      const moderator = await createTestUser(db, { role: 'moderator' });
      const form = buildCaseForm({ photoIds: isPhotoKept ? [photo.id] : [] });
      await api.put(`/moderation/cases/${caseId}`).set(moderator.headers).send(form).expect(200);

      const response = await api.get(photo.url);

      expect(response.status).toBe(expectedStatus);
    },
  );
});

describe('cleanup', () => {
  it.each([
    [23, 2],
    [25, 0],
  ])('of an unattached photo %i hours old leaves %i files', async (ageH, expectedCount) => {
    await uploadTestPhoto(api, await createTestUser(db));
    await setPhotoAge(ageH);

    await runCleanupJobs(dependencies);

    expect(await listPhotoFiles()).toHaveLength(expectedCount);
  });

  it('keeps an old photo that a case uses', async () => {
    await createCaseWithPhoto('pending');
    await setPhotoAge(25);

    await runCleanupJobs(dependencies);

    expect(await listPhotoFiles()).toHaveLength(2);
  });
});

describe('DELETE /me', () => {
  it.each([
    ['pending', 0],
    ['rejected', 0],
    ['approved', 2],
  ] as const)('with case status %s leaves %i photo files', async (status, expectedCount) => {
    const { author } = await createCaseWithPhoto(status);

    await api.delete('/me').set(author.headers);

    expect(await listPhotoFiles()).toHaveLength(expectedCount);
  });
});
