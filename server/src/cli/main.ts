import { Command } from 'commander';
import { runEntryPoint } from '../common/operatorError.js';
import { migrateCommand } from './commands/migrate.js';

const program = new Command('admin').description('Operate the Lorepike database at DATABASE_URL.');

program.addCommand(migrateCommand);

await runEntryPoint(() => program.parseAsync());
