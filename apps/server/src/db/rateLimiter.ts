import { countOf } from '@rotorbook/domain';
import type { Knex } from 'knex';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { digestOf } from '../digest';
import { Refusal } from '../refusal';

/** At most `points` in `seconds`. The refusal adds how long to wait to `message`. */
export type RateLimit = { name: string; points: number; seconds: number; message: string };

export type RateLimiter = ReturnType<typeof createRateLimiter>;

function tooOften(limit: RateLimit, waitMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const minutes = Math.ceil(retryAfterSeconds / 60);
  const wait = minutes > 90 ? countOf(Math.ceil(minutes / 60), 'hour') : countOf(minutes, 'minute');
  const message = `${limit.message} Try again in ${wait}.`;
  return new Refusal(429, 'too_many_requests', message, { retryAfterSeconds });
}

/** Counts in PostgreSQL, so that a limit holds across processes. */
export function createRateLimiter(db: Knex) {
  const counterFor = ({ name, points, seconds }: RateLimit) =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'knex',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration: seconds,
    });

  /** For what was counted and then did not happen. */
  async function giveBack(limit: RateLimit, key: string, points = 1): Promise<void> {
    // The library's own `reward` would start a count below zero once the old one has expired.
    await db('rate_limits')
      .where({ key: counterFor(limit).getKey(digestOf(key)) })
      .update({ points: db.raw('greatest(points - ?, 0)', [points]) });
  }

  return {
    /** What is refused is not counted. */
    async take(limit: RateLimit, key: string, points = 1): Promise<void> {
      try {
        await counterFor(limit).consume(digestOf(key), points);
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        await giveBack(limit, key, points);
        throw tooOften(limit, error.msBeforeNext);
      }
    },

    giveBack,

    async forget(limit: RateLimit, key: string): Promise<void> {
      await counterFor(limit).delete(digestOf(key));
    },

    async removeExpired(now: Date): Promise<void> {
      await db('rate_limits').where('expire', '<', now.getTime()).delete();
    },
  };
}
