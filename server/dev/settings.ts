import { existsSync, readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseEnv } from 'node:util';
import type { Environment } from '../src/config.js';

const ENV_FILE_PATH = fileURLToPath(new URL('../../.env', import.meta.url));

/** Defaults for development and tests. Production has none. */
export const DEV_SETTINGS = {
  DATABASE_URL: 'postgres://lorepike:lorepike@127.0.0.1:5432/lorepike_dev',
  PORT: '4000',
  AUTH_SECRET: 'development-secret-never-for-production',
  MAIL_FROM: 'Lorepike <no-reply@lorepike.test>',
  PHOTO_DIRECTORY: fileURLToPath(new URL('.photos', import.meta.url)),
  LOG_LEVEL: 'warn',
};

/** Returns process.env, with unset variables filled from the repository's .env if there is one. */
export function loadEnvironment(): Environment {
  if (!existsSync(ENV_FILE_PATH)) return process.env;
  return { ...parseEnv(readFileSync(ENV_FILE_PATH, 'utf8')), ...process.env };
}
