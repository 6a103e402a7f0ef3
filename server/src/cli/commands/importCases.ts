import { SingleBar } from 'cli-progress';
import { Command, InvalidArgumentError } from 'commander';
import { OperatorError } from '../../common/operatorError.js';
import { parseDatabaseUrl } from '../../config.js';
import { runWithDatabase } from '../../db/database.js';
import { categorySchema, type Category } from '../../modules/cases/cases.schemas.js';
import { FIELDS, findByName, type ColumnOverrides } from '../../modules/imports/columns.js';
import { categoryLabelSchema } from '../../modules/imports/imports.schemas.js';
import { importCases } from '../../modules/imports/imports.service.js';
import { formatReport } from '../../modules/imports/report.js';
import { resolveOperatorPath } from '../paths.js';

interface CommandOptions {
  category?: Category;
  column?: ColumnOverrides;
  credit?: string;
  encoding: string;
  publish?: boolean;
  dryRun?: boolean;
}

export const importCasesCommand = new Command('import-cases')
  .description('add the rows of a file to the Imported queue of Moderation')
  .argument('<file>', 'a CSV, GeoJSON, KML, KMZ or GPX file', resolveOperatorPath)
  .option('--category <category>', 'the category of rows that have none', parseCategory)
  .option(
    '--column <field=header>',
    'read a field from this column (repeatable)',
    addColumnOverride,
  )
  .option('--credit <text>', 'the credit of rows that have none')
  .option('--encoding <label>', 'the text encoding of the file', 'utf-8')
  .option('--publish', 'put rows that meet every rule of a case straight on the map')
  .option('--dry-run', 'print the report and write nothing')
  .action(runImport);

async function runImport(filePath: string, options: CommandOptions): Promise<void> {
  const progressBar = new SingleBar({
    format: '{phase} [{bar}] {value}/{total} rows',
    clearOnComplete: true,
    linewrap: true,
  });
  const report = await runWithDatabase(parseDatabaseUrl(process.env), (db) =>
    importCases(db, filePath, {
      encoding: options.encoding,
      columnOverrides: options.column,
      defaults: { category: options.category, credit: options.credit?.trim() || undefined },
      shouldPublish: options.publish,
      isDryRun: options.dryRun,
      progress: {
        startPhase: (phase, rowCount) => progressBar.start(rowCount, 0, { phase }),
        advance: (rowCount) => progressBar.increment(rowCount),
      },
    }),
  ).finally(() => progressBar.stop());

  console.log(formatReport(report));
  if (options.dryRun) console.log('\nDry run: nothing was written.');
  if (report.results.every(({ outcome }) => outcome === 'skipped')) {
    throw new OperatorError('Every row was skipped');
  }
}

function parseCategory(label: string): Category {
  const { data: category } = categoryLabelSchema.safeParse(label);
  if (category) return category;
  throw new InvalidArgumentError(`It must be one of ${categorySchema.options.join(', ')}.`);
}

function addColumnOverride(argument: string, overrides?: ColumnOverrides): ColumnOverrides {
  const [, name = '', header] = /^(.*?)=(.*)$/s.exec(argument) ?? [];
  const field = findByName(FIELDS, name);
  if (field) return { ...overrides, [field]: header };
  throw new InvalidArgumentError(
    `It must be field=header, where field is one of ${FIELDS.join(', ')}.`,
  );
}
