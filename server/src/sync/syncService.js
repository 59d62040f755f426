import { createHash } from 'node:crypto';
import { withSnapshot } from '../database/transaction.js';
import { listBinTypes } from '../farmData/binTypeRepository.js';
import { changeFarmData } from '../farmData/changeFarmData.js';
import {
  countChanges,
  findPageEnd,
  listChangedRecords,
} from './changeFeedRepository.js';
import { findPayloadError } from './payloadValidation.js';
import {
  applyOperations,
  getOperationScope,
  toBatchRecord,
  toBinRecord,
} from './rules/index.js';

const PAGE_SIZE = 1000;
const INITIAL_CURSOR = new Date(0).toISOString();
const REFERENCE_VERSION_LENGTH = 12;
const EMPTY_PAGE = { bins: [], batches: [], remainingCount: 0 };

/**
 * Validates and applies a user's operations in one transaction.
 * @returns {Promise<object[]>} The API's `OperationResult` for each operation.
 */
export function pushOperations(pool, user, operations) {
  const checkedOperations = operations.map(operation => ({
    ...operation,
    payloadError: findPayloadError(operation),
  }));
  const scope = getOperationScope(user.farmId, checkedOperations);
  return changeFarmData(pool, [scope], ([state]) =>
    applyOperations(state, checkedOperations, user),
  );
}

/** Returns the API's `Reference` for an authenticated account. */
export async function getReference(client, { farm, user }) {
  return { binTypes: await listBinTypes(client), farm, user };
}

async function getReferenceVersion(client, account) {
  return createHash('sha256')
    .update(JSON.stringify(await getReference(client, account)))
    .digest('base64url')
    .slice(0, REFERENCE_VERSION_LENGTH);
}

async function readPage(client, range) {
  const bins = await listChangedRecords(client, 'bins', range);
  const batches = await listChangedRecords(client, 'batches', range);
  return {
    bins: bins.map(toBinRecord),
    batches: batches.map(toBatchRecord),
    remainingCount: await countChanges(client, range.farmId, range.until),
  };
}

/** Returns the API's `ChangesPage` after the cursor `since`, from one snapshot. */
export function getChanges(pool, account, since = INITIAL_CURSOR) {
  const farmId = account.farm.id;
  return withSnapshot(pool, async client => {
    const { until, serverTime } = await findPageEnd(client, {
      farmId,
      since,
      pageSize: PAGE_SIZE,
    });
    const page = until
      ? await readPage(client, { farmId, since, until })
      : EMPTY_PAGE;
    return {
      ...page,
      nextCursor: until ?? since,
      hasMore: page.remainingCount > 0,
      referenceVersion: await getReferenceVersion(client, account),
      serverTime,
    };
  });
}
