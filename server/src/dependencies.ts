import type { Logger } from 'pino';
import { createLogger } from './common/logger.js';
import { createMailer, type Mailer } from './common/mailer.js';
import { createRateLimiter, type RateLimiter } from './common/rateLimiter.js';
import type { Config } from './config.js';
import { createDatabase, createPool, type Database } from './db/database.js';

/** What route handlers and cleanup jobs receive. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  db: Database;
  rateLimiter: RateLimiter;
  mailer: Mailer;
}

/** The production wiring. The dev entry and tests replace single members of the result. */
export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  return {
    config,
    logger,
    db: createDatabase(pool),
    rateLimiter: createRateLimiter(pool, config.AUTH_SECRET),
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
  };
}

export async function closeDependencies({ db }: Dependencies): Promise<void> {
  await db.destroy();
}
