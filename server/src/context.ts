import type { Logger } from 'pino';
import { createRateLimiters, type RateLimiters } from './auth/rate-limiters.js';
import type { Config } from './config.js';
import { createDatabase, type Database } from './db/database.js';
import { createLogger } from './logger.js';

export interface AppContext {
  config: Config;
  logger: Logger;
  database: Database;
  rateLimiters: RateLimiters;
  getNow: () => Date;
}

export function createContext(
  config: Config,
  logger: Logger = createLogger(config.LOG_LEVEL),
  getNow: () => Date = () => new Date(),
): AppContext {
  const database = createDatabase(config, logger);
  return {
    config,
    logger,
    database,
    rateLimiters: createRateLimiters(database.$client),
    getNow,
  };
}
