import { resolve } from 'node:path';

/** Resolves `path` against the directory where the command was typed, which `npm --prefix` leaves. */
export function resolveOperatorPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '', path);
}
