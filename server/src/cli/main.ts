import { Command } from 'commander';
import { runEntryPoint } from '../common/operatorError.js';
import { exportCasesCommand } from './commands/exportCases.js';
import { grantPremiumCommand } from './commands/grantPremium.js';
import { importCasesCommand } from './commands/importCases.js';
import { importRoadsCommand } from './commands/importRoads.js';
import { migrateCommand } from './commands/migrate.js';
import { seedDatabaseCommand } from './commands/seedDatabase.js';
import { setRoleCommand } from './commands/setRole.js';

const program = new Command('admin').description('Operate the Lorepike database at DATABASE_URL.');

program.addCommand(migrateCommand);
program.addCommand(seedDatabaseCommand);
program.addCommand(importCasesCommand);
program.addCommand(exportCasesCommand);
program.addCommand(setRoleCommand);
program.addCommand(grantPremiumCommand);
program.addCommand(importRoadsCommand);

await runEntryPoint(() => program.parseAsync());
