import { Command } from 'commander';
import { runEntryPoint } from '../common/operatorError.js';
import { migrateCommand } from './commands/migrate.js';
import { seedDatabaseCommand } from './commands/seedDatabase.js';
import { setRoleCommand } from './commands/setRole.js';

const program = new Command('admin').description('Operate the Lorepike database at DATABASE_URL.');

program.addCommand(migrateCommand);
program.addCommand(seedDatabaseCommand);
program.addCommand(setRoleCommand);

await runEntryPoint(() => program.parseAsync());
