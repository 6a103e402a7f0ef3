import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoFiles } from '@/models/dependencies';

const MAX_PHOTO_SIZE_PX = 2048;
const JPEG_QUALITY = 0.85;

/** "interrupted" is the result of a picker that was open when Android ended the app. */
export type PhotoSource = 'library' | 'camera' | 'interrupted';

export class CameraPermissionError extends Error {
  override name = 'CameraPermissionError';
}

async function pickAssets(
  source: PhotoSource,
  maxCount: number,
): Promise<ImagePicker.ImagePickerAsset[] | null> {
  switch (source) {
    case 'library': {
      const options = { allowsMultipleSelection: true, selectionLimit: maxCount };
      return (await ImagePicker.launchImageLibraryAsync(options)).assets;
    }
    case 'camera': {
      const { granted } = await ImagePicker.requestCameraPermissionsAsync();
      if (!granted) throw new CameraPermissionError('The camera permission is not granted');
      return (await ImagePicker.launchCameraAsync()).assets;
    }
    case 'interrupted': {
      const result = await ImagePicker.getPendingResultAsync();
      return result && 'assets' in result ? result.assets : null;
    }
  }
}

/** Resolves with the URI of a temporary file. */
async function convertToJpeg({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_PHOTO_SIZE_PX) {
    context.resize(width > height ? { width: MAX_PHOTO_SIZE_PX } : { height: MAX_PHOTO_SIZE_PX });
  }
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return jpeg.uri;
}

async function saveJpeg(photoFiles: PhotoFiles, jpegUri: string): Promise<string> {
  const fileName = `${randomUUID()}.jpg`;
  await photoFiles.saveFile(fileName, jpegUri);
  return fileName;
}

/** Saves at most `maxCount` chosen photos as JPEGs, and resolves with their file names. */
export async function pickPhotos(
  photoFiles: PhotoFiles,
  source: PhotoSource,
  maxCount: number,
): Promise<string[]> {
  const assets = (await pickAssets(source, maxCount)) ?? [];
  const jpegUris: string[] = [];
  try {
    // Older Android pickers ignore selectionLimit. One decoded photo at a time bounds the memory.
    for (const asset of assets.slice(0, maxCount)) jpegUris.push(await convertToJpeg(asset));
    return await Promise.all(jpegUris.map((jpegUri) => saveJpeg(photoFiles, jpegUri)));
  } finally {
    // Each asset is the picker's copy in the cache directory, with the photo's GPS tags.
    [...assets.map(({ uri }) => uri), ...jpegUris].forEach(photoFiles.deleteTemporaryFile);
  }
}
