import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ApiError } from '../../common/apiError.js';
import { PHOTO_VARIANTS, type EncodedPhoto, type PhotoVariant } from './photos.schemas.js';

export async function writePhotoFiles(
  directory: string,
  photoId: string,
  photo: EncodedPhoto,
): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    for (const variant of PHOTO_VARIANTS) {
      await writeFile(getPhotoPath(directory, photoId, variant), photo[variant], { flush: true });
    }
  } catch (error) {
    throw createStorageError('write to', error);
  }
}

export async function readPhotoFile(
  directory: string,
  photoId: string,
  variant: PhotoVariant,
): Promise<Buffer> {
  try {
    return await readFile(getPhotoPath(directory, photoId, variant));
  } catch (error) {
    throw createStorageError('read from', error);
  }
}

export async function deletePhotoFiles(directory: string, photoId: string): Promise<void> {
  for (const variant of PHOTO_VARIANTS) {
    await rm(getPhotoPath(directory, photoId, variant), { force: true });
  }
}

function getPhotoPath(directory: string, photoId: string, variant: PhotoVariant): string {
  return join(directory, `${photoId}.${variant}.jpg`);
}

function createStorageError(operation: string, error: unknown): ApiError {
  const { code } = error as NodeJS.ErrnoException;
  return new ApiError('photo_storage_unavailable', `Cannot ${operation} PHOTO_DIRECTORY: ${code}`);
}
