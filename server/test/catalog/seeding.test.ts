import { describe, expect, it } from 'vitest';
import { seedCatalog } from '../../src/modules/catalog/catalog.service.js';
import { createTestCase, TEST_POINT } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { db } = await setUpTestServer();

const ENTRY = {
  state: 'WV',
  slug: 'mill-creek',
  title: 'Mill Creek',
  category: 'ghost_lore',
  coverScene: 'bridge',
  verification: 'unverified',
  locality: 'Point Pleasant, WV',
  story: 'Drivers report a swinging light that follows the creek after dark.',
  accessType: 'any_time',
  accessNote: 'Visible from the public sidewalk.',
  point: { ...TEST_POINT, name: 'Mill Creek Bridge', kind: 'bridge', source: 'wikipedia' },
  accessPoint: { ...TEST_POINT, name: 'Mill Creek', kind: 'marker', source: 'gnis' },
};

function findCases() {
  return db.selectFrom('cases').selectAll().execute();
}

function moderateCases(changes) {
  return db
    .updateTable('cases')
    .set({ ...changes, moderatedAt: new Date() })
    .execute();
}

describe('seedCatalog', () => {
  it('publishes an entry with a credit that says it is model-written', async () => {
    await seedCatalog(db, [ENTRY]);

    expect(await findCases()).toMatchObject([
      {
        title: 'Mill Creek',
        status: 'approved',
        credit: 'Lorepike catalog (model-written story; coordinates from Wikipedia and USGS GNIS)',
      },
    ]);
  });

  it('writes nothing when the entries are unchanged', async () => {
    await seedCatalog(db, [ENTRY]);

    expect(await seedCatalog(db, [ENTRY])).toEqual({ writtenCount: 0, withdrawnCount: 0 });
  });

  it('updates a changed entry under the same id', async () => {
    await seedCatalog(db, [ENTRY]);
    const [{ id }] = await findCases();

    await seedCatalog(db, [{ ...ENTRY, title: 'Revised' }]);

    expect(await findCases()).toMatchObject([{ id, title: 'Revised' }]);
  });

  it('adds the same slug in another state as another case', async () => {
    await seedCatalog(db, [ENTRY, { ...ENTRY, state: 'OH' }]);

    expect(await findCases()).toHaveLength(2);
  });

  it('unpublishes a case whose entry was removed', async () => {
    await seedCatalog(db, [ENTRY]);

    await seedCatalog(db, []);

    expect(await findCases()).toMatchObject([{ status: 'unpublished' }]);
  });

  it('publishes a withdrawn case again when its entry returns', async () => {
    await seedCatalog(db, [ENTRY]);
    await seedCatalog(db, []);

    await seedCatalog(db, [ENTRY]);

    expect(await findCases()).toMatchObject([{ status: 'approved' }]);
  });

  it('keeps a case from another source published', async () => {
    await createTestCase(db, { source: 'imported' });

    await seedCatalog(db, []);

    expect(await findCases()).toMatchObject([{ status: 'approved' }]);
  });

  it.each([{ title: 'Edited' }, { status: 'unpublished' }])(
    "keeps a moderator's change %o",
    async (changes) => {
      await seedCatalog(db, [ENTRY]);
      await moderateCases(changes);

      await seedCatalog(db, [{ ...ENTRY, title: 'Revised' }]);

      expect(await findCases()).toMatchObject([changes]);
    },
  );
});
