import { extname } from 'node:path';
import { OperatorError } from './operatorError.js';

/** Returns the entry for the extension of `filePath`. Keys are lower case and start with a dot. */
export function selectByExtension<Entry>(entries: Record<string, Entry>, filePath: string): Entry {
  const extension = extname(filePath).toLowerCase();
  const entry = entries[extension];
  if (entry) return entry;
  const extensions = Object.keys(entries).join(', ');
  throw new OperatorError(
    `The file extension must be one of ${extensions}, received "${extension}"`,
  );
}
