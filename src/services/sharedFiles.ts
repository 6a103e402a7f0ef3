import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/models/dependencies';

function getDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

/**
 * The file stays in the cache directory, because on Android the receiving app can read it after
 * `shareAsync` resolves. iOS takes the file's type from its extension.
 */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(getDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}

export function deleteSharedFiles(): void {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
}
