import { DAY_MS } from '../src/common/durations.js';
import type { Database } from '../src/db/database.js';

const CASE_TITLE = 'Mothman Statue';

const SAMPLE_COMMENTS = [
  {
    email: 'free@lorepike.test',
    ageDays: 12,
    text: 'Shinier than I expected. We parked a block away and waited behind one family for a photo.',
  },
  {
    email: 'premium@lorepike.test',
    ageDays: 3,
    text: 'Come near sunset, when the light catches the eyes. Then walk down to the river.',
  },
  {
    email: 'moderator@lorepike.test',
    ageDays: 1,
    text: 'A reminder that the streets around here close for the festival weekend.',
  },
];

/** Adds the dev users' comments to one bundled case, unless the database has comments. */
export async function seedSampleComments(db: Database): Promise<void> {
  const anyComment = await db.selectFrom('comments').select('id').limit(1).executeTakeFirst();
  const sampleCase = await db
    .selectFrom('cases')
    .select('id')
    .where('title', '=', CASE_TITLE)
    .executeTakeFirst();
  if (anyComment || !sampleCase) return;

  const comments = SAMPLE_COMMENTS.map(({ email, ageDays, text }) => ({
    caseId: sampleCase.id,
    authorId: db.selectFrom('users').select('id').where('email', '=', email),
    text,
    createdAt: new Date(Date.now() - ageDays * DAY_MS),
  }));
  await db.insertInto('comments').values(comments).execute();
}
