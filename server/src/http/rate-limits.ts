import { createHash } from 'node:crypto';
import type pg from 'pg';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Rules } from '../config/rules.js';
import type { Clock } from '../time/clock.js';
import { addSeconds } from '../time/thai-time.js';
import { ApiError } from './api-error.js';

const WINDOW_SECONDS = 3600;

const RULE_BY_LIMIT = {
  signIn: 'signInRequestsPerAddressHourly',
  signInCode: 'signInCodesPerPhoneHourly',
  link: 'linkRequestsPerUserHourly',
  export: 'exportsPerUserHourly',
  upload: 'uploadsPerUserHourly',
  assistant: 'assistantMessagesPerUserHourly',
} as const satisfies Record<string, keyof Rules>;

export type RateLimitName = keyof typeof RULE_BY_LIMIT;

/** Hourly request limits, counted in PostgreSQL so that they hold across processes. */
export class RateLimiter {
  private readonly counter: RateLimiterPostgres;

  constructor(
    pool: pg.Pool,
    private readonly rules: Rules,
    private readonly clock: Clock,
  ) {
    this.counter = new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      points: Number.MAX_SAFE_INTEGER,
      duration: WINDOW_SECONDS,
    });
  }

  /** Counts one request by `subject` (a user ID, an address or a phone), or throws 429. */
  async consume(name: RateLimitName, subject: string): Promise<void> {
    const key = createHash('sha256').update(`${name}:${subject}`).digest('base64url');
    const usage = await this.counter.consume(key);
    const limit = this.rules[RULE_BY_LIMIT[name]];
    if (usage.consumedPoints > limit) {
      throw new ApiError('rate_limited', `The ${name} limit is ${limit} requests an hour`, {
        details: { retryAt: addSeconds(this.clock.now(), usage.msBeforeNext / 1000) },
      });
    }
  }
}
