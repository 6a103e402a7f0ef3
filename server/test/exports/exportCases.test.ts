import { readFile } from 'node:fs/promises';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { toCase } from '../../src/modules/cases/cases.mapper.js';
import { selectCases } from '../../src/modules/cases/cases.repository.js';
import { exportCases } from '../../src/modules/exports/exports.service.js';
import { importCases } from '../../src/modules/imports/imports.service.js';
import { createTestCase, createTestCases, createTestUser } from '../support/factories.js';
import { createTemporaryPath, selectAllCases } from '../support/importFiles.js';
import { setUpTestServer } from '../support/setUp.js';
import { deleteAllRows } from '../support/tables.js';

const { db } = await setUpTestServer();

const TEXT_FRAGMENTS = [
  '=',
  '+',
  '-',
  '@',
  "'",
  '"',
  ',',
  ';',
  '\t',
  '\n',
  '\r\n',
  ' ',
  '\\',
  '<b>',
  '</b>',
  '<br>',
  '&amp;',
  '👻',
  'ñ',
  'a',
];

function createTextArbitrary(minLength) {
  return fc
    .string({ unit: fc.constantFrom(...TEXT_FRAGMENTS), minLength, maxLength: minLength + 10 })
    .filter((text) => text === text.trim());
}

async function listComparableCases() {
  const rows = await selectCases(db).orderBy('id').execute();
  return rows.map(toCase).map(({ createdAt, authorId, ...fields }) => fields);
}

async function exportToFile(fileName) {
  const filePath = await createTemporaryPath(fileName);
  await exportCases(db, filePath);
  return filePath;
}

async function exportCsvRows() {
  const text = await readFile(await exportToFile('cases.csv'), 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

describe.each(['cases.csv', 'cases.geojson'])('round trip through %s', (fileName) => {
  async function reimportIntoEmptyDatabase() {
    const filePath = await exportToFile(fileName);
    await deleteAllRows(db);
    await importCases(db, filePath, { shouldPublish: true });
    return listComparableCases();
  }

  const generatedCases = fc.sample(
    fc.record({
      title: createTextArbitrary(3),
      story: createTextArbitrary(20),
      accessNote: createTextArbitrary(1),
      credit: createTextArbitrary(1),
      lat: fc.double({ min: -85, max: 85, noNaN: true }).map((lat) => Number(lat.toFixed(14)) || 0),
      lng: fc.integer({ min: -180e7, max: 180e7 }).map((lng) => lng / 1e7),
    }),
    { numRuns: 200, seed: 1 },
  );

  it.each([
    [
      'every optional field',
      [
        {
          accessType: 'ticketed',
          accessCheckedAt: new Date('2025-10-31T20:00:00.123Z'),
          safetyNote: 'The bank is steep.',
          verification: 'documented',
          coverScene: 'bridge',
          credit: 'County archive',
        },
      ],
    ],
    ['an empty access note', [{ accessNote: '' }]],
    ['two cases with one title and point', [{}, {}]],
    ['markup, quotes, formulas and emoji', generatedCases],
    ['more cases than one batch', range(1001).map((index) => ({ title: `Mill ${index}` }))],
  ])('preserves %s', async (_content, overridesList) => {
    await createTestCases(db, overridesList);
    const expectedCases = await listComparableCases();

    expect(await reimportIntoEmptyDatabase()).toEqual(expectedCases);
  });

  it("keeps the author's display name as the credit", async () => {
    const author = await createTestUser(db, { displayName: 'Night Driver' });
    await createTestCase(db, { authorId: author.id });

    expect(await reimportIntoEmptyDatabase()).toMatchObject([{ credit: 'Night Driver' }]);
  });

  it('adds nothing to the source database, even after a case was renamed', async () => {
    await createTestCase(db);
    const filePath = await exportToFile(fileName);
    await db.updateTable('cases').set({ title: 'Mill Creek Light' }).execute();

    await importCases(db, filePath, { shouldPublish: true });

    expect(await selectAllCases(db)).toMatchObject([{ title: 'Mill Creek Light' }]);
  });
});

describe('exportCases', () => {
  it.each([
    ['=1+1', "'=1+1"],
    ['@home', "'@home"],
    ['-40 Below', "'-40 Below"],
    ["'Tis Haunted", "'Tis Haunted"],
  ])('writes the title %s as the text cell %s', async (title, expectedCell) => {
    await createTestCase(db, { title });

    expect(await exportCsvRows()).toMatchObject([{ title: expectedCell, lng: '-82.1371' }]);
  });

  it.each(['pending', 'rejected', 'unpublished'])('omits a case with status %s', async (status) => {
    await createTestCase(db, { status });

    expect(await exportCsvRows()).toEqual([]);
  });

  it('writes GeoJSON positions as longitude, latitude', async () => {
    await createTestCase(db);

    const text = await readFile(await exportToFile('cases.geojson'), 'utf8');

    expect(JSON.parse(text).features[0].geometry).toEqual({
      type: 'Point',
      coordinates: [-82.1371, 38.8445],
    });
  });

  it('rejects a path in a missing directory', async () => {
    await expect(exportToFile('missing/cases.csv')).rejects.toThrow(
      /Cannot write .*cases\.csv \(ENOENT\)/,
    );
  });
});
