import { createHash } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { database } from '../db/connection.js';
import { rows, sql } from '../db/query.js';
import { Refusal } from '../refusal.js';

/** A count of attempts that every process shares. Use it outside transactions. Keys are hashed, as they hold emails and addresses. */
export function attemptLimit({ name, attempts, minutes }) {
  const limiter = () =>
    new RateLimiterPostgres({
      storeClient: database.sequelize,
      storeType: 'sequelize',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points: attempts,
      duration: minutes * 60,
    });
  const hashed = (key) => createHash('sha256').update(key).digest('base64url');
  const refusal = ({ msBeforeNext }) => new Refusal('rate_limited', `Too many attempts. Try again in ${Math.ceil(msBeforeNext / 60000)} min.`);

  return {
    /** Refuses when the attempts are used up. */
    async check(key) {
      const state = await limiter().get(hashed(key));
      if (state?.consumedPoints >= attempts) throw refusal(state);
    },
    /** Counts an attempt, and refuses it when it is one too many. */
    async count(key) {
      const state = await limiter().penalty(hashed(key));
      if (state.consumedPoints > attempts) throw refusal(state);
    },
    forget: (key) => limiter().delete(hashed(key)),
  };
}

// The library counts by the system's time, not by the injectable clock.
export const dropSpentAttempts = () => rows(sql`delete from rate_limits where expire < ${Date.now()}`);
