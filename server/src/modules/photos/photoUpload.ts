import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer from 'multer';
import { ApiError } from '../../common/apiError.js';

export const PHOTO_FIELD = 'photo';
const MAX_PHOTO_BYTES = 15_000_000;

// The upload stays in memory, so that a refused file never reaches the disk.
const parseMultipartBody = promisify(
  multer({ limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 0 } }).single(PHOTO_FIELD),
);

export async function readUploadedPhoto(request: Request, response: Response): Promise<Buffer> {
  try {
    await parseMultipartBody(request, response);
  } catch (error) {
    if (error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE') {
      throw new ApiError('photo_too_large', `photo exceeds the limit of ${MAX_PHOTO_BYTES} bytes`);
    }
    throw new ApiError('malformed_request', `Invalid multipart body: ${(error as Error).message}`);
  }
  if (!request.file) {
    throw new ApiError('malformed_request', `The multipart file field ${PHOTO_FIELD} is missing`);
  }
  return request.file.buffer;
}
