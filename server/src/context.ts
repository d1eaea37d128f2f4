import type { Logger } from 'pino';
import type { Config } from './config/config.js';
import type { Queryable } from './database/connection.js';
import type { Cipher } from './encryption/cipher.js';
import type { PushGateway, SmsGateway } from './gateways/gateways.js';
import type { RateLimiter } from './http/rate-limits.js';
import type { Clock } from './time/clock.js';

/** The first argument of every service function. */
export interface Context {
  database: Queryable;
  clock: Clock;
  cipher: Cipher;
  config: Config;
  logger: Logger;
  rateLimiter: RateLimiter;
  smsGateway: SmsGateway;
  pushGateway: PushGateway;
}
