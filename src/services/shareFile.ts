import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { SharedFile } from '@/models/dependencies';

/**
 * The file stays in the cache directory, because on Android the receiving app can read it after
 * `shareAsync` resolves. iOS takes the file's type from its extension.
 */
export async function shareFile({ name, mimeType, content }: SharedFile): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
