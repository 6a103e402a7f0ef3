import { truncate } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { readImportFile } from '../../src/modules/imports/importFile.js';
import { createTemporaryPath, parseTestFile, writeTestFile } from '../support/importFiles.js';

const ENCODED_FILES = [
  ['windows-1252', Buffer.from('title,lat,lng\nDevil\x92s Ca\xf1on,38.5,-105.25', 'latin1')],
  ['utf-16le', Buffer.from('\uFEFFtitle,lat,lng\nDevil’s Cañon,38.5,-105.25', 'utf16le')],
];

describe('readImportFile', () => {
  it.each(ENCODED_FILES)('decodes a file with encoding %s', async (encoding, bytes) => {
    const { rows } = await parseTestFile('cases.csv', bytes, { encoding });

    expect(rows[0].title).toBe('Devil’s Cañon');
  });

  it.each(ENCODED_FILES)(
    'rejects a %s file without the encoding option',
    async (_encoding, bytes) => {
      await expect(parseTestFile('cases.csv', bytes)).rejects.toThrow(
        /Cannot decode the file as utf-8.*--encoding/,
      );
    },
  );

  it.each(['', 'title,lat,lng\n'])('rejects the file %j, which has no rows', async (text) => {
    await expect(parseTestFile('cases.csv', text)).rejects.toThrow('The file has no rows');
  });

  it('rejects an unknown extension', async () => {
    await expect(parseTestFile('cases.xlsx', '')).rejects.toThrow(
      /must be one of \.csv.*received "\.xlsx"/,
    );
  });

  it('rejects a missing file', async () => {
    const filePath = await createTemporaryPath('cases.csv');

    await expect(readImportFile(filePath, {})).rejects.toThrow('Cannot read the file (ENOENT');
  });

  it('rejects a file with more rows than a spreadsheet holds', async () => {
    const text = `title,lat,lng${'\na,1,1'.repeat(1_048_576)}`;

    await expect(parseTestFile('cases.csv', text)).rejects.toThrow('more than 1048576 rows');
  });

  it('rejects a file over 200 MB', async () => {
    const filePath = await writeTestFile('cases.csv', '');
    await truncate(filePath, 200 * 2 ** 20 + 1);

    await expect(readImportFile(filePath, {})).rejects.toThrow(
      'The file is 201 MB, and the limit is 200 MB',
    );
  });
});
