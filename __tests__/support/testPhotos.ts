import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import type { ImagePickerSuccessResult } from 'expo-image-picker';

/** A black image of 4 x 3 pixels. */
const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAQAAAADCAIAAAA7ljmRAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAADElEQVQImWNgIAoAAAAnAAGfWjwcAAAAAElFTkSuQmCC';

function createCachedImage() {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(IMAGE_BASE64, { encoding: 'base64' });
  return { uri: file.uri };
}

/** Stands in for the native conversion, with a file that the server can decode. */
export function mockPhotoConversion() {
  const image = { saveAsync: jest.fn(async () => createCachedImage()), release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  jest.mocked(ImageManipulator.manipulate).mockReturnValue(context as never);
  return { resize: context.resize, saveAsync: image.saveAsync };
}

export function createPickerResult(
  photoCount: number,
  size = { width: 400, height: 300 },
): ImagePickerSuccessResult {
  return {
    canceled: false,
    assets: Array.from({ length: photoCount }, () => ({ ...createCachedImage(), ...size })),
  };
}
