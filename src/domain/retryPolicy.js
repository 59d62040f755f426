const RETRY_DELAYS_MS = [30_000, 120_000, 600_000];

export const MAX_ATTEMPT_COUNT = 10;

/**
 * @param {number} attemptCount Consecutive failed attempts, at least 1.
 * @returns {number|null} The delay before the next attempt, or null after the last one.
 */
export const getRetryDelayMs = attemptCount =>
  attemptCount < MAX_ATTEMPT_COUNT
    ? RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1]
    : null;
