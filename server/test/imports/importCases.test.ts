import { randomBytes } from 'node:crypto';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { createTestCase, createTestPlaces, offsetNorth, TEST_POINT } from '../support/factories.js';
import {
  COMPLETE_ROW,
  DRAFT_ROW,
  importRows,
  selectAllCases,
  selectAllDrafts,
} from '../support/importFiles.js';
import { setUpTestServer } from '../support/setUp.js';
import { findTablesContaining } from '../support/tables.js';

const { api, db } = await setUpTestServer();

const PUBLISH = { shouldPublish: true };

describe('drafts', () => {
  it('stores a row with only a title and a point', async () => {
    await importRows(db, [DRAFT_ROW]);

    expect(await selectAllDrafts(db)).toMatchObject([
      { ...DRAFT_ROW, story: null, accessLat: null },
    ]);
  });

  it('stores a title and a story of any length in full', async () => {
    const text = randomBytes(3000).toString('hex');

    await importRows(db, [{ ...DRAFT_ROW, title: text, story: text }]);

    expect(await selectAllDrafts(db)).toMatchObject([{ title: text, story: text }]);
  });

  it('applies the default category and credit only to rows without their own', async () => {
    const rows = [
      DRAFT_ROW,
      { ...DRAFT_ROW, title: 'Old Jail', category: 'uap', credit: 'Archive' },
    ];

    await importRows(db, rows, { defaults: { category: 'cryptid', credit: 'County list' } });

    expect(await selectAllDrafts(db)).toMatchObject([
      { category: 'cryptid', credit: 'County list' },
      { category: 'uap', credit: 'Archive' },
    ]);
  });

  it('does not publish a complete row by default', async () => {
    await importRows(db, [COMPLETE_ROW]);

    expect(await selectAllCases(db)).toEqual([]);
  });
});

describe('shouldPublish', () => {
  it('puts a complete row on the map, with the nearest town', async () => {
    await createTestPlaces(db, [{ name: 'Henderson', state: 'WV', ...TEST_POINT }]);

    await importRows(db, [COMPLETE_ROW], PUBLISH);

    const response = await api.get('/cases?bbox=-83,38,-82,39');
    expect(response.body.pins).toMatchObject([
      { title: 'The Lantern at Mill Creek', locality: 'Henderson, WV', accessLat: 38.845 },
    ]);
    expect(await selectAllDrafts(db)).toEqual([]);
  });

  it('gives each published row of a mixed file its own nearest town', async () => {
    await createTestPlaces(db, [
      { name: 'Henderson', state: 'WV', ...TEST_POINT },
      { name: 'Lucasville', state: 'OH', ...TEST_POINT, lng: -83 },
    ]);
    const rows = [
      { ...DRAFT_ROW, title: 'Draft' },
      { ...COMPLETE_ROW, title: 'East' },
      { ...COMPLETE_ROW, title: 'West', lng: -83, accessLng: -83 },
    ];

    await importRows(db, rows, PUBLISH);

    expect(await selectAllCases(db)).toMatchObject([
      { title: 'East', locality: 'Henderson, WV' },
      { title: 'West', locality: 'Lucasville, OH' },
    ]);
  });

  it('keeps a row with an unknown category as a draft of the default category', async () => {
    await importRows(db, [{ ...COMPLETE_ROW, category: 'watermill' }], {
      ...PUBLISH,
      defaults: { category: 'odd_history' },
    });

    expect(await selectAllDrafts(db)).toMatchObject([{ category: 'odd_history' }]);
  });

  it.each([
    ['title has 81 characters, maximum 80', { title: '👻'.repeat(81) }],
    ['story has 9 characters, minimum 20', { story: 'Too short' }],
    ['category is missing', { category: '' }],
    ['accessNote is missing', { accessNote: '' }],
    [
      'the access point is more than 2000 m from the case point',
      { accessLat: offsetNorth(TEST_POINT, 2001).lat },
    ],
    ['verification "maybe": must be one of unverified, documented', { verification: 'maybe' }],
  ])('keeps a row as a draft when %s', async (expectedReason, overrides) => {
    const results = await importRows(db, [{ ...COMPLETE_ROW, ...overrides }], PUBLISH);

    expect(results).toEqual([{ rowNumber: 2, outcome: 'imported', reasons: [expectedReason] }]);
    expect(await selectAllCases(db)).toEqual([]);
  });

  it('keeps a row without an access point as a draft', async () => {
    const row = { ...COMPLETE_ROW, accessLat: '', accessLng: '' };

    const results = await importRows(db, [row], PUBLISH);

    expect(results).toMatchObject([
      { outcome: 'imported', reasons: ['accessLat is missing', 'accessLng is missing'] },
    ]);
  });
});

describe('duplicates', () => {
  const COMPARISONS = [
    ['Cañon U.F.O.', 'canon ufo', 199, 'duplicate'],
    ['Cañon U.F.O.', 'canon ufo', 201, 'imported'],
    ['Old Mill', 'Old Jail', 0, 'imported'],
    ['👻👻👻', '🛸🛸🛸', 0, 'imported'],
  ];

  it.each(COMPARISONS)(
    'after the row %s, counts %s at %i m as %s',
    async (firstTitle, title, distanceM, expectedOutcome) => {
      const rows = [
        { title: firstTitle, ...TEST_POINT },
        { title, ...offsetNorth(TEST_POINT, distanceM) },
      ];

      const results = await importRows(db, rows);

      expect(results[1].outcome).toBe(expectedOutcome);
    },
  );

  it.each(COMPARISONS)(
    'after the case %s, counts %s at %i m as %s',
    async (caseTitle, title, distanceM, expectedOutcome) => {
      await createTestCase(db, { title: caseTitle });

      const [result] = await importRows(db, [{ title, ...offsetNorth(TEST_POINT, distanceM) }]);

      expect(result.outcome).toBe(expectedOutcome);
    },
  );

  it('names the original row, also from an earlier batch', async () => {
    const rows = range(1001).map((index) => ({ ...DRAFT_ROW, title: `Mill ${index % 1000}` }));

    const results = await importRows(db, rows);

    expect(results.at(-1)).toEqual({
      rowNumber: 1002,
      outcome: 'duplicate',
      reasons: ['repeats row 2'],
    });
  });

  it('does not publish a copy of an unpublished case', async () => {
    const { id } = await createTestCase(db, { status: 'unpublished' });

    const [result] = await importRows(db, [COMPLETE_ROW], PUBLISH);

    expect(result).toMatchObject({ outcome: 'duplicate', reasons: [`repeats case ${id}`] });
  });

  it('adds nothing on a second import', async () => {
    await importRows(db, [DRAFT_ROW]);

    const [result] = await importRows(db, [DRAFT_ROW]);

    expect(result.reasons).toEqual(['repeats row 2 of cases.csv']);
    expect(await selectAllDrafts(db)).toHaveLength(1);
  });

  it('adds nothing on a second import after the case was renamed', async () => {
    await importRows(db, [COMPLETE_ROW], PUBLISH);
    await db.updateTable('cases').set({ title: 'Mill Creek Light' }).execute();

    await importRows(db, [COMPLETE_ROW], PUBLISH);

    expect(await selectAllCases(db)).toHaveLength(1);
  });

  it('adds a row once when two imports run concurrently', async () => {
    await Promise.all([importRows(db, [DRAFT_ROW]), importRows(db, [DRAFT_ROW])]);

    expect(await selectAllDrafts(db)).toHaveLength(1);
  });
});

describe('isDryRun', () => {
  const rows = [
    COMPLETE_ROW,
    COMPLETE_ROW,
    { ...DRAFT_ROW, title: 'Old Jail' },
    { title: 'Old Well' },
  ];

  it('reports the results that the import then gives', async () => {
    const dryRunResults = await importRows(db, rows, { ...PUBLISH, isDryRun: true });

    expect(dryRunResults.map(({ outcome }) => outcome)).toEqual([
      'published',
      'duplicate',
      'imported',
      'skipped',
    ]);
    expect(await importRows(db, rows, PUBLISH)).toEqual(dryRunResults);
  });
});

describe('an interrupted import', () => {
  it('leaves no draft, case or record of its rows', async () => {
    let currentPhase;
    const progress = {
      startPhase: (phase) => (currentPhase = phase),
      advance: () => {
        if (currentPhase === 'Writing') throw new Error('Interrupted');
      },
    };
    const rows = [COMPLETE_ROW, { ...DRAFT_ROW, title: 'Old Jail' }];

    await expect(importRows(db, rows, { ...PUBLISH, progress })).rejects.toThrow('Interrupted');

    expect(await findTablesContaining(db, '38.8445')).toEqual([]);
  });
});
