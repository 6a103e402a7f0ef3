import { Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { documentPhotoFiles } from '@/services/photos/documentPhotoFiles';
import { pickPhotos } from '@/services/photos/photoPicker';

import { createPickerResult, mockPhotoConversion } from '../support/testPhotos';

beforeEach(() => Paths.cache.list().forEach((file) => file.delete()));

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

it("deletes the picker's copies, which have GPS tags, also those past maxCount", async () => {
  mockPhotoConversion();
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(createPickerResult(4));

  await pickPhotos(documentPhotoFiles, 'library', 2);

  expect(Paths.cache.list()).toHaveLength(0);
});

it('leaves no temporary file when the second conversion fails', async () => {
  const { resize } = mockPhotoConversion();
  resize.mockReturnValueOnce(undefined).mockImplementationOnce(() => {
    throw new Error('The image cannot be decoded');
  });
  const pickerResult = createPickerResult(2, { width: 4032, height: 3024 });
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce(pickerResult);

  await expect(pickPhotos(documentPhotoFiles, 'library', 5)).rejects.toThrow('decoded');

  expect(Paths.cache.list()).toHaveLength(0);
});
