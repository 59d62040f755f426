// A reference model of the server. It shares no code with the product, and its
// input is what users did, not what the app sent.
import { BATCH_RULES } from './batchModel';
import { BIN_RULES } from './binModel';
import { getBatchBinIds, getBinStatus } from './modelRecords';

const RULES = { ...BIN_RULES, ...BATCH_RULES };
const GROWER_ACTIONS = ['editBin', 'deleteBin', 'deleteBatch'];
const FORBIDDEN_ACTIONS = {
  grower: [],
  logistics: GROWER_ACTIONS,
  harvester: [...GROWER_ACTIONS, 'submitBatch', 'reopenBatch'],
};

/** Creates the model: a map from farm id to that farm's expected data. */
export const createServerModel = ({ farms, accounts }) =>
  new Map(
    farms.map(({ id, name, growerCode }) => [
      id,
      {
        bins: new Map(),
        batches: new Map(),
        outcomesByChange: new Map(),
        lastCommitTime: new Date(0).toISOString(),
        identifiers: accounts
          .filter(({ farmId }) => farmId === id)
          .flatMap(account => [account.id, account.displayName])
          .concat(id, name, growerCode),
      },
    ]),
  );

/**
 * Evaluates each change of a push once. An unchanged `commitTime` means that
 * the server committed nothing.
 * @returns {string[]} A description of each outcome, for the statistics.
 */
export const applyChanges = (farms, account, changes, commitTime) => {
  const farm = farms.get(account.farmId);
  if (commitTime === farm.lastCommitTime) {
    return [];
  }
  farm.lastCommitTime = commitTime;
  return changes.map(change => {
    if (farm.outcomesByChange.has(change)) {
      return 'replayed';
    }
    const { action, entityId, values, operation } = change;
    const timeMs = Math.min(
      Date.parse(operation.payload.updatedAt),
      Date.parse(commitTime),
    );
    const reason = FORBIDDEN_ACTIONS[account.role].includes(action)
      ? 'forbidden'
      : RULES[action]({ farms, farm, account, entityId, values, timeMs });
    const outcome = reason ?? 'ok';
    farm.outcomesByChange.set(change, outcome);
    return `${outcome} ${action}`;
  });
};

/** Returns the expected fields of a farm's bin or batch, or null if it has none. */
export const getExpectedRecord = (farm, id) => {
  const bin = farm.bins.get(id);
  if (bin) {
    return { ...bin.fields, status: getBinStatus(farm, bin) };
  }
  const batch = farm.batches.get(id);
  if (batch) {
    return {
      ...batch.fields,
      binIds: [...getBatchBinIds(farm, batch)].sort(),
      omittedBinIds: [...batch.omittedBinIds].sort(),
      submitCount: batch.submitCount,
    };
  }
  return null;
};
