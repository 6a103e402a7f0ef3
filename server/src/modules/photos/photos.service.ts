import { difference } from 'es-toolkit';
import { ApiError } from '../../common/apiError.js';
import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { getPhotoUrl } from '../cases/cases.mapper.js';
import { createAccountDeletedError, runAsContributor } from '../users/userLock.js';
import type { User } from '../users/users.schemas.js';
import { discardPhoto } from './photoCleanup.service.js';
import { encodePhoto } from './photoEncoding.js';
import { readPhotoFile, writePhotoFiles } from './photoFiles.js';
import {
  findPhotoAccess,
  insertPhoto,
  replaceCasePhotos,
  type PhotoAccess,
} from './photos.repository.js';
import type { Photo, PhotoVariant } from './photos.schemas.js';

const UPLOAD_LIMIT = { name: 'photos', maxCount: 60, windowS: 3600 };

export async function storePhoto(
  dependencies: Dependencies,
  userId: string,
  upload: Buffer,
): Promise<Photo> {
  const { db, config, rateLimiter } = dependencies;
  await rateLimiter.consume(UPLOAD_LIMIT, userId);
  const photo = await encodePhoto(upload);
  // The row comes first, so that cleanup finds the files of a process that dies while writing.
  const photoId = await runAsContributor(db, userId, (transaction) =>
    insertPhoto(transaction, userId),
  );
  try {
    await writePhotoFiles(config.PHOTO_DIRECTORY, photoId, photo);
    // An account deletion during the write has missed these files.
    if (!(await findPhotoAccess(db, photoId))?.ownerId) throw createAccountDeletedError();
  } catch (error) {
    await discardPhoto(dependencies, photoId);
    await rateLimiter.refund(UPLOAD_LIMIT, userId);
    throw error;
  }
  return { id: photoId, url: getPhotoUrl(photoId) };
}

export async function readVisiblePhoto(
  { db, config }: Dependencies,
  photoId: string,
  variant: PhotoVariant,
  viewer: User | undefined,
): Promise<{ content: Buffer; isPublic: boolean }> {
  const access = await findPhotoAccess(db, photoId);
  if (!access || !isVisibleTo(access, viewer)) {
    throw new ApiError('photo_not_found', `No visible photo has id ${photoId}`);
  }
  const content = await readPhotoFile(config.PHOTO_DIRECTORY, photoId, variant);
  return { content, isPublic: access.caseStatus === 'approved' };
}

/** Each of `photoIds` must belong to the case already, or be an unattached upload of `userId`. */
export async function setCasePhotos(
  transaction: Database,
  caseId: string,
  photoIds: string[],
  userId: string,
): Promise<void> {
  const attachedIds = await replaceCasePhotos(transaction, caseId, photoIds, userId);
  const unavailableIds = difference(photoIds, attachedIds);
  if (unavailableIds.length > 0) {
    throw new ApiError(
      'photo_unavailable',
      `photoIds ${unavailableIds.join(', ')} are expired, in use or uploaded by another user`,
    );
  }
}

function isVisibleTo(access: PhotoAccess, viewer: User | undefined): boolean {
  if (access.caseStatus === 'approved') return true;
  if (!viewer) return false;
  return viewer.role === 'moderator' || [access.ownerId, access.caseAuthorId].includes(viewer.id);
}
