import { DAY_MS } from '../../common/durations.js';
import type { Dependencies } from '../../dependencies.js';
import { deletePhotoFiles } from './photoFiles.js';
import { deletePhoto, findOrphanedPhotoIds, orphanUnattachedPhotos } from './photos.repository.js';

const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;

export async function deleteExpiredPhotos(dependencies: Dependencies): Promise<void> {
  const createdBefore = new Date(Date.now() - UNATTACHED_PHOTO_LIFETIME_MS);
  await orphanUnattachedPhotos(dependencies.db, createdBefore);
  await deleteOrphanedPhotos(dependencies);
}

/** Deletes each photo that has neither an owner nor a case. */
export async function deleteOrphanedPhotos(dependencies: Dependencies): Promise<void> {
  for (const photoId of await findOrphanedPhotoIds(dependencies.db)) {
    await discardPhoto(dependencies, photoId);
  }
}

/** A photo whose files cannot be deleted keeps its row, so that a later cleanup tries again. */
export async function discardPhoto(
  { db, config, logger }: Dependencies,
  photoId: string,
): Promise<void> {
  try {
    await deletePhotoFiles(config.PHOTO_DIRECTORY, photoId);
    await deletePhoto(db, photoId);
  } catch (error) {
    logger.error({ err: error, photoId }, 'Photo deletion failed');
  }
}
