import { beforeEach, describe, expect, it } from 'vitest';
import { createTestCases, createTestPlaces } from '../support/factories.js';
import { setUpTestServer } from '../support/setUp.js';

const { api, db } = await setUpTestServer();

async function getResults(q) {
  const { body } = await api.get('/places/search').query({ q }).expect(200);
  return {
    places: body.places.map(({ name, state }) => `${name}, ${state}`),
    titles: body.cases.map(({ title }) => title),
  };
}

describe('places in GET /places/search', () => {
  beforeEach(async () => {
    await createTestPlaces(db, [
      { name: 'Salem', state: 'MA', population: 42_000 },
      { name: 'Salem', state: 'OR', population: 164_000 },
      { name: 'Salemburg', state: 'NC', population: 400 },
      { name: 'Winston-Salem', state: 'NC', population: 241_000 },
      { name: 'Port Washington', state: 'NY', population: 15_000 },
      { name: 'Port Angeles', state: 'WA', population: 19_000 },
    ]);
  });

  it('ranks whole names, then prefixes, then word prefixes, larger towns first', async () => {
    const { places } = await getResults('salem');

    expect(places).toEqual(['Salem, OR', 'Salem, MA', 'Salemburg, NC', 'Winston-Salem, NC']);
  });

  it.each(['salem ma', 'Salem, MA', ' SALEM,Massachusetts '])(
    'restricts "%s" to its state',
    async (q) => {
      expect((await getResults(q)).places).toEqual(['Salem, MA']);
    },
  );

  it('ranks a town whose name ends in a state name above the towns of that state', async () => {
    const { places } = await getResults('port washington');

    expect(places).toEqual(['Port Washington, NY', 'Port Angeles, WA']);
  });

  it('falls back to similar names when nothing else matches', async () => {
    expect((await getResults('port angelis')).places).toEqual(['Port Angeles, WA']);
  });
});

describe('cases in GET /places/search', () => {
  it.each([
    ['moth', 'Mothman Statue'],
    ['mothman st', 'Mothman Statue'],
    ['statue moth', 'Mothman Statue'],
    ['mothmen', 'Mothman Statue'],
    ['cemetary', 'Stull Cemetery'],
    ['devils cafe', 'Devil’s Café'],
    ["DEVIL'S CAFÉ", 'Devils Cafe'],
    ['mill and pond old', 'Mill & Pond (Old)'],
    ['ft. mifflin', 'Fort Mifflin'],
    ['mount misery', 'Mt. Misery Road'],
  ])('matches "%s" to the title "%s"', async (q, title) => {
    await createTestCases(db, [{ title }, { title: 'Unrelated Lighthouse' }]);

    expect((await getResults(q)).titles).toEqual([title]);
  });

  it('ranks a prefix above a word prefix', async () => {
    await createTestCases(db, [{ title: 'Bell Witch Cave' }, { title: 'Witch House' }]);

    expect((await getResults('witch')).titles).toEqual(['Witch House', 'Bell Witch Cave']);
  });

  it('restricts titles to the state that ends q', async () => {
    await createTestCases(db, [
      { title: 'Bell Witch Cave', locality: 'Adams, TN' },
      { title: 'Witch House', locality: 'Salem, MA' },
    ]);

    expect((await getResults('witch tennessee')).titles).toEqual(['Bell Witch Cave']);
  });

  it('restricts a title prefix to the state that ends q', async () => {
    await createTestCases(db, [
      { title: 'Witch House', locality: 'Salem, MA' },
      { title: 'Witch Rock', locality: '' },
    ]);

    expect((await getResults('witch ma')).titles).toEqual(['Witch House']);
  });

  it('returns at most 8 cases', async () => {
    await createTestCases(db, Array(9).fill({ title: 'Crybaby Bridge' }));

    expect((await getResults('bridge')).titles).toHaveLength(8);
  });

  it.each(['mothman', 'statue', 'mothmen'])(
    'omits cases that are not approved for "%s"',
    async (q) => {
      const statuses = ['pending', 'rejected', 'unpublished'];
      await createTestCases(
        db,
        statuses.map((status) => ({ title: 'Mothman Statue', status })),
      );

      expect((await getResults(q)).titles).toEqual([]);
    },
  );
});

it.each(['%', '_', '\\', "'", ':*', '!(|)', '👻', '% wv'])(
  'returns nothing for the symbols "%s"',
  async (q) => {
    await createTestCases(db, [{}]);
    await createTestPlaces(db, [{}]);

    expect(await getResults(q)).toEqual({ places: [], titles: [] });
  },
);
