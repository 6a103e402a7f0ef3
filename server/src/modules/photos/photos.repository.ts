import { sql } from 'kysely';
import type { Database } from '../../db/database.js';
import type { CaseStatus } from '../../db/tables.js';

/** What decides who may fetch a photo. The case fields are null for an unattached photo. */
export interface PhotoAccess {
  ownerId: string | null;
  caseAuthorId: string | null;
  caseStatus: CaseStatus | null;
}

export async function insertPhoto(db: Database, ownerId: string): Promise<string> {
  const { id } = await db
    .insertInto('photos')
    .values({ ownerId })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function findPhotoAccess(db: Database, photoId: string): Promise<PhotoAccess | undefined> {
  return db
    .selectFrom('photos')
    .leftJoin('cases', 'cases.id', 'photos.caseId')
    .select(['ownerId', 'cases.authorId as caseAuthorId', 'cases.status as caseStatus'])
    .where('photos.id', '=', photoId)
    .executeTakeFirst();
}

/**
 * Detaches the case's photos that are not in `photoIds`, and attaches those of `photoIds` that
 * `ownerId` uploaded and no case uses. Returns the ids that the case then has.
 */
export async function replaceCasePhotos(
  db: Database,
  caseId: string,
  photoIds: string[],
  ownerId: string,
): Promise<string[]> {
  const isListed = sql<boolean>`id = ANY(${photoIds})`;
  await db
    .updateTable('photos')
    .set({ caseId: null })
    .where('caseId', '=', caseId)
    .where((eb) => eb.not(isListed))
    .execute();
  const rows = await db
    .updateTable('photos')
    .set({ caseId })
    .where(isListed)
    .where((eb) =>
      eb.or([eb('caseId', '=', caseId), eb('caseId', 'is', null).and('ownerId', '=', ownerId)]),
    )
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

/** Clears their owner, after which no case can attach them. */
export async function orphanUnattachedPhotos(db: Database, createdBefore: Date): Promise<void> {
  await db
    .updateTable('photos')
    .set({ ownerId: null })
    .where('caseId', 'is', null)
    .where('createdAt', '<', createdBefore)
    .execute();
}

export async function findOrphanedPhotoIds(db: Database): Promise<string[]> {
  const rows = await db
    .selectFrom('photos')
    .select('id')
    .where('caseId', 'is', null)
    .where('ownerId', 'is', null)
    .execute();
  return rows.map((row) => row.id);
}

export async function deletePhoto(db: Database, photoId: string): Promise<void> {
  await db.deleteFrom('photos').where('id', '=', photoId).execute();
}
