import { queryRecords } from '../database/recordMapping.js';
import { withTransaction } from '../database/transaction.js';
import { loadFarmStates } from './loadFarmStates.js';
import { saveFarmStates } from './saveFarmStates.js';

const MAX_ATTEMPT_COUNT = 10;
const DEADLOCK_DETECTED = '40P01';

// The new position is taken under the row lock, so commit order is cursor order.
async function lockFarm(client, farmId) {
  const [farm] = await queryRecords(
    client,
    `UPDATE farms
     SET changed_at = greatest(clock_timestamp(), changed_at + interval '1 millisecond')
     WHERE id = $1
     RETURNING changed_at`,
    [farmId],
  );
  if (!farm) {
    throw new Error(`farmId ${farmId} does not exist`);
  }
  return farm.changedAt;
}

// A fixed order keeps two-farm transactions from deadlocking.
async function lockFarms(client, farmIds) {
  const changedAtByFarmId = new Map();
  for (const farmId of farmIds.toSorted()) {
    changedAtByFarmId.set(farmId, await lockFarm(client, farmId));
  }
  return changedAtByFarmId;
}

function isTagRace(error) {
  return (
    error.constraint === 'bin_tags_pkey' || error.code === DEADLOCK_DETECTED
  );
}

/**
 * The only way to change bins and batches. In one transaction it locks each
 * scope's farm, loads the scope, calls `change` and saves what the rules changed.
 *
 * @template Result
 * @param {import('pg').Pool} pool
 * @param {import('../sync/rules/scope.js').Scope[]} scopes One for each farm.
 * @param {(states: object[], client: import('pg').PoolClient) => Result} change
 *   Receives the farm states in the order of `scopes`. It is called again if
 *   another farm claims a tag first, so its only side effects go through `client`.
 * @returns {Promise<Awaited<Result>>}
 */
export async function changeFarmData(pool, scopes, change) {
  const farmIds = scopes.map(scope => scope.farmId);
  if (new Set(farmIds).size < farmIds.length) {
    throw new Error(`scopes must have distinct farmIds, received ${farmIds}`);
  }
  const attemptChange = async client => {
    const changedAtByFarmId = await lockFarms(client, farmIds);
    const states = await loadFarmStates(client, scopes, changedAtByFarmId);
    const result = await change(states, client);
    await saveFarmStates(client, states);
    return result;
  };
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await withTransaction(pool, attemptChange);
    } catch (error) {
      if (!isTagRace(error) || attemptCount === MAX_ATTEMPT_COUNT) {
        throw error;
      }
    }
  }
}
