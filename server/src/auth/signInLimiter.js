import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../errors.js';
import { normalizeUsername } from './usernames.js';

const WINDOW_SECONDS = 15 * 60;

// Narrowest first. A blocked attempt counts against no limit, so one person's
// mistakes use at most 10 of the failures that a shared address is allowed.
const LIMITS = [
  { keyFields: ['username', 'ipAddress'], maxFailureCount: 10 },
  { keyFields: ['username'], maxFailureCount: 50 },
  { keyFields: ['ipAddress'], maxFailureCount: 300 },
];

// Hashed to fit the key column, and because passwords get typed as usernames.
function hashKeyValue(value) {
  return createHash('sha256').update(String(value)).digest('base64url');
}

function getCounterKey(attempt, keyFields) {
  return keyFields
    .map(name => `${name}=${hashKeyValue(attempt[name])}`)
    .join(':');
}

async function consumePoint({ store, key }) {
  try {
    await store.consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) {
      throw rejection;
    }
    await store.reward(key);
    const retryAfterSeconds = Math.ceil(rejection.msBeforeNext / 1000);
    throw new ApiError('too_many_attempts', { retryAfterSeconds });
  }
}

/**
 * Creates a limiter of failed sign-ins whose counts all instances share.
 * @param {import('pg').Pool} pool
 * @param {string} keyPrefix Separates one kind of account from another.
 */
export function createSignInLimiter(pool, keyPrefix) {
  const limiters = LIMITS.map(({ keyFields, maxFailureCount }) => ({
    keyFields,
    store: new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: 'rate_limits',
      tableCreated: true,
      keyPrefix,
      points: maxFailureCount,
      duration: WINDOW_SECONDS,
    }),
  }));

  /**
   * Counts an attempt before `verifyCredentials` runs, so parallel guesses
   * cannot exceed a limit, and refunds it unless the result is falsy.
   *
   * @template Account
   * @param {{username: string, ipAddress: string}} attempt
   * @param {() => Promise<Account>} verifyCredentials
   * @returns {Promise<Account>}
   * @throws {ApiError} `too_many_attempts`
   */
  async function limitAttempt({ username, ipAddress }, verifyCredentials) {
    const attempt = { username: normalizeUsername(username), ipAddress };
    const counters = [];
    let isFailure = false;
    try {
      for (const { store, keyFields } of limiters) {
        const counter = { store, key: getCounterKey(attempt, keyFields) };
        await consumePoint(counter);
        counters.push(counter);
      }
      const account = await verifyCredentials();
      isFailure = !account;
      return account;
    } finally {
      if (!isFailure) {
        await Promise.all(counters.map(({ store, key }) => store.reward(key)));
      }
    }
  }

  return { limitAttempt };
}

/** Deletes the failure counts of a normalized username, from every address. */
export async function clearSignInFailures(client, keyPrefix, username) {
  await client.query('DELETE FROM rate_limits WHERE starts_with(key, $1)', [
    `${keyPrefix}:${getCounterKey({ username }, ['username'])}`,
  ]);
}
