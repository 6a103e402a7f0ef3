import type { Dependencies } from '../src/dependencies.js';
import { createTrip } from '../src/modules/trips/tripEdits.service.js';

const OWNER_EMAIL = 'premium@lorepike.test';
const TRIP_NAME = 'Ohio Valley Monsters';
const STOP_TITLES = [
  'Mothman Statue',
  'The Battle of Buffington Island',
  'Blennerhassett Hotel',
  'Flatwoods Monster Museum',
];

/** Gives the Premium login a trip through bundled cases, unless the database has trips. */
export async function seedSampleTrip(dependencies: Dependencies): Promise<void> {
  const { db } = dependencies;
  if (await db.selectFrom('trips').select('id').limit(1).executeTakeFirst()) return;

  const owner = await db
    .selectFrom('users')
    .select('id')
    .where('email', '=', OWNER_EMAIL)
    .executeTakeFirstOrThrow();
  const cases = await db
    .selectFrom('cases')
    .select(['id', 'title'])
    .where('title', 'in', STOP_TITLES)
    .where('status', '=', 'approved')
    .execute();
  const stopIds = STOP_TITLES.flatMap(
    (title) => cases.find((row) => row.title === title)?.id ?? [],
  );
  await createTrip(dependencies, owner.id, { name: TRIP_NAME, stopIds }, 'manual');
}
