import type { Logger } from 'pino';
import { createLogger } from './common/logger.js';
import { createMailer, type Mailer } from './common/mailer.js';
import { createRateLimiter, type RateLimiter } from './common/rateLimiter.js';
import type { Config } from './config.js';
import { createDatabase, createPool, type Database } from './db/database.js';
import {
  rejectingReceiptVerifier,
  type ReceiptVerifier,
} from './modules/premium/receiptVerifier.js';
import { createRoadEngine, ROUTING_POOL_SIZE } from './modules/roads/roadEngine.js';
import type { RoutingEngine } from './modules/routing/engine.js';

/** What route handlers and cleanup jobs receive. */
export interface Dependencies {
  config: Config;
  logger: Logger;
  db: Database;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  routingDb: Database;
  routingEngine: RoutingEngine;
  receiptVerifier: ReceiptVerifier;
}

/** The production wiring. The dev entry and tests replace single members of the result. */
export function createDependencies(config: Config): Dependencies {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = createPool(config.DATABASE_URL, logger);
  const routingDb = createDatabase(createPool(config.DATABASE_URL, logger, ROUTING_POOL_SIZE));
  return {
    config,
    logger,
    db: createDatabase(pool),
    rateLimiter: createRateLimiter(pool, config.AUTH_SECRET),
    mailer: createMailer(config.SMTP_URL, config.MAIL_FROM),
    routingDb,
    routingEngine: createRoadEngine(routingDb, logger),
    receiptVerifier: rejectingReceiptVerifier,
  };
}

export async function closeDependencies({ db, routingDb }: Dependencies): Promise<void> {
  await Promise.all([db.destroy(), routingDb.destroy()]);
}
