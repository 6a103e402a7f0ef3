import { Command, InvalidArgumentError } from 'commander';
import { parseDatabaseUrl } from '../../config.js';
import { runWithDatabase } from '../../db/database.js';
import { grantPremium } from '../../modules/premium/premium.service.js';
import { getUserByEmail } from '../users.js';

const MAX_DAY_COUNT = 36_500;

export const grantPremiumCommand = new Command('grant-premium')
  .description('give a user a complimentary plan, replacing an earlier one')
  .argument('<email>')
  .requiredOption('--days <count>', 'its length from now; 0 ends it', parseDayCount)
  .action((email: string, { days }: { days: number }) =>
    runWithDatabase(parseDatabaseUrl(process.env), async (db) => {
      const user = await getUserByEmail(db, email);
      const { isPremium, premiumExpiresAt } = await grantPremium(db, user.id, days);
      const plan = isPremium ? `Premium until ${premiumExpiresAt?.toISOString()}` : 'no Premium';
      console.log(`${user.email} has ${plan}.`);
    }),
  );

function parseDayCount(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MAX_DAY_COUNT) return Number(text);
  throw new InvalidArgumentError(`It must be an integer from 0 to ${MAX_DAY_COUNT}.`);
}
