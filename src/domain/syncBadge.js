import { MAX_ATTEMPT_COUNT } from './retryPolicy';

/**
 * Derives the sync badge from the queue's counts.
 * @param {{pendingCount: number, refusedCount: number, attemptCount: number}} queueSummary
 * @returns {'error'|'pending'|'synced'}
 */
export const getBadgeStatus = ({
  pendingCount,
  refusedCount,
  attemptCount,
}) => {
  if (refusedCount > 0 || attemptCount >= MAX_ATTEMPT_COUNT) {
    return 'error';
  }
  return pendingCount > 0 ? 'pending' : 'synced';
};
