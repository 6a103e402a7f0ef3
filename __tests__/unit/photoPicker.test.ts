import { launchImageLibraryAsync } from 'expo-image-picker';

import { documentPhotoFiles } from '@/services/photos/documentPhotoFiles';
import { pickPhotos } from '@/services/photos/photoPicker';

import { createPickerResult, mockPhotoConversion } from '../support/testPhotos';

it.each([
  [{ width: 4032, height: 3024 }, [{ width: 2048 }]],
  [{ width: 3024, height: 4032 }, [{ height: 2048 }]],
  [{ width: 2048, height: 1536 }, []],
])('converts a photo of %j to JPEG with the resizes %j', async (size, expectedResizes) => {
  const { resize, saveAsync } = mockPhotoConversion();
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(createPickerResult(1, size));

  await pickPhotos(documentPhotoFiles, 'library', 5);

  expect(resize.mock.calls.flat()).toEqual(expectedResizes);
  expect(saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

it('keeps maxCount photos when the picker returns more', async () => {
  mockPhotoConversion();
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(createPickerResult(4));

  expect(await pickPhotos(documentPhotoFiles, 'library', 2)).toHaveLength(2);
});
