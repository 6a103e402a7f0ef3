import { Argument, Command } from 'commander';
import { parseDatabaseUrl } from '../../config.js';
import { runWithDatabase } from '../../db/database.js';
import { updateUser } from '../../modules/users/users.repository.js';
import { roleSchema, type Role } from '../../modules/users/users.schemas.js';
import { getUserByEmail } from '../users.js';

export const setRoleCommand = new Command('set-role')
  .description('make a user a moderator, or a plain user again')
  .argument('<email>', 'the address that the user signs in with')
  .addArgument(new Argument('<role>').choices(roleSchema.options))
  .action((email: string, role: Role) =>
    runWithDatabase(parseDatabaseUrl(process.env), async (db) => {
      const user = await getUserByEmail(db, email);
      await updateUser(db, user.id, { role });
      console.log(`${user.email} now has the ${role} role.`);
    }),
  );
