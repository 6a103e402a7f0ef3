import sharp from 'sharp';
import { ApiError } from '../../common/apiError.js';
import type { EncodedPhoto } from './photos.schemas.js';

const SUPPORTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXEL_COUNT = 50_000_000;
const FULL_SIZE_PX = 2048;
const THUMBNAIL_SIZE_PX = 480;

// Each image is read once, so the cache would only hold memory.
sharp.cache(false);

/** Returns upright JPEGs with no metadata. */
export async function encodePhoto(upload: Buffer): Promise<EncodedPhoto> {
  try {
    await assertSupportedImage(upload);
    const full = await encodeJpeg(upload, FULL_SIZE_PX);
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIZE_PX) };
  } catch (error) {
    throw error instanceof ApiError ? error : createInvalidPhotoError();
  }
}

async function assertSupportedImage(upload: Buffer): Promise<void> {
  const { format, width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
  if (!SUPPORTED_FORMATS.includes(format)) throw createInvalidPhotoError();
  if (width * height > MAX_PIXEL_COUNT) {
    throw new ApiError(
      'photo_too_large',
      `photo is ${width} x ${height}, over the limit of ${MAX_PIXEL_COUNT} pixels`,
    );
  }
}

function encodeJpeg(image: Buffer, maxSizePx: number): Promise<Buffer> {
  // The default level, 'warning', refuses the slightly malformed JPEGs that some phones write.
  return sharp(image, { autoOrient: true, failOn: 'error' })
    .resize(maxSizePx, maxSizePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

function createInvalidPhotoError(): ApiError {
  return new ApiError('invalid_photo', 'photo must be a complete JPEG, PNG or WebP image');
}
