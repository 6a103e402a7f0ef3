import { File, Paths } from 'expo-file-system';

import type { PhotoFiles } from '@/models/dependencies';

// iOS moves the document directory on an app update, so a draft stores file names and not URIs.
function getFile(fileName: string): File {
  return new File(Paths.document, fileName);
}

function deleteIfExists(file: File): void {
  if (file.exists) file.delete();
}

export const documentPhotoFiles: PhotoFiles = {
  saveFile: (fileName, sourceUri) => new File(sourceUri).move(getFile(fileName)),
  getFileUri: (fileName) => getFile(fileName).uri,
  readFile: async (fileName) => getFile(fileName),
  deleteFile: (fileName) => deleteIfExists(getFile(fileName)),
  deleteTemporaryFile: (uri) => deleteIfExists(new File(uri)),
};
