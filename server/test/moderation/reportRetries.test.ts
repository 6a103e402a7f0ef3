import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { createTestComment } from '../support/community.js';
import { createTestCase, createTestUser } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

it.each([
  ['cases', createTestCase],
  ['comments', createTestComment],
])(
  'POST /%s/:id/report counts no retry toward the hourly limit',
  async (resource, createRecord) => {
    const { id } = await createRecord(db);
    const { headers } = await createTestUser(db);
    const postReport = () =>
      api.post(`/${resource}/${id}/report`).set(headers).send({ reason: 'other' });
    await postReport();

    const retries = await Promise.all(range(30).map(postReport));

    expect(retries.map(({ status }) => status)).toEqual(Array(30).fill(204));
  },
);
