import { describe, expect, it } from 'vitest';
import { exportCasesCommand } from '../../src/cli/commands/exportCases.js';
import { importCasesCommand } from '../../src/cli/commands/importCases.js';
import { runCommand } from '../support/commands.js';
import { createTestCase } from '../support/factories.js';
import {
  COMPLETE_ROW,
  createTemporaryPath,
  DRAFT_ROW,
  selectAllDrafts,
  writeCsvFile,
  writeTestFile,
} from '../support/importFiles.js';
import { setUpTestServer } from '../support/setUp.js';

const { db, databaseUrl } = await setUpTestServer();

function runImportCommand(...args) {
  return runCommand(importCasesCommand, databaseUrl, args);
}

describe('import-cases', () => {
  it('prints a report that accounts for each row and column', async () => {
    const filePath = await writeCsvFile([
      { ...COMPLETE_ROW, county: 'Mason' },
      COMPLETE_ROW,
      { ...COMPLETE_ROW, title: 'Old Jail', accessNote: '' },
      { ...COMPLETE_ROW, title: 'Old Well', lat: 'NA' },
    ]);

    const output = await runImportCommand(filePath, '--publish');

    expect(output.split('\n')).toEqual([
      'Row 3: Duplicate: repeats row 2',
      'Row 4: Imported as draft: accessNote is missing',
      'Row 5: Skipped: lat "NA", lng "-82.1371": must be one latitude (±90) and one longitude (±180) in degrees',
      '',
      expect.stringContaining('Columns read: title=title, category=category'),
      'Columns ignored: county',
      '',
      'Rows: 4',
      'Imported as draft: 1',
      'Published: 1',
      'Duplicate: 1',
      'Skipped: 1',
    ]);
  });

  it('applies --column, --category, --credit and --encoding', async () => {
    const filePath = await writeTestFile(
      'towns.csv',
      Buffer.from('TOWN,SPOT\nCañon,"(38.5, -105.25)"', 'latin1'),
    );

    await runImportCommand(
      filePath,
      '--column=title=TOWN',
      '--column=coordinates=SPOT',
      '--category=Odd history',
      '--credit=County list',
      '--encoding=windows-1252',
    );

    expect(await selectAllDrafts(db)).toMatchObject([
      { title: 'Cañon', lat: 38.5, lng: -105.25, category: 'odd_history', credit: 'County list' },
    ]);
  });

  it('writes nothing with --dry-run', async () => {
    const output = await runImportCommand(await writeCsvFile([DRAFT_ROW]), '--dry-run');

    expect(output).toContain('Dry run: nothing was written.');
    expect(await selectAllDrafts(db)).toEqual([]);
  });

  it('fails when every row is skipped', async () => {
    const filePath = await writeCsvFile([{ ...DRAFT_ROW, title: '' }]);

    await expect(runImportCommand(filePath)).rejects.toThrow('Every row was skipped');
  });

  it.each([
    ['--category=ghosts', 'It must be one of haunting, ghost_lore'],
    ['--column=heading=TOWN', 'It must be field=header'],
    ['--column=title', 'It must be field=header'],
  ])('rejects %s', async (option, expectedMessage) => {
    await expect(runImportCommand('cases.csv', option)).rejects.toThrow(expectedMessage);
  });
});

describe('export-cases', () => {
  it('prints the number of cases and the path', async () => {
    await createTestCase(db);
    const filePath = await createTemporaryPath('cases.csv');

    const output = await runCommand(exportCasesCommand, databaseUrl, [filePath]);

    expect(output).toBe(`Cases: 1 exported to ${filePath}.`);
  });
});
