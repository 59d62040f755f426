import { createHash } from 'node:crypto';
import { withSnapshot } from '../database/transaction.js';
import { listBinTypes } from '../farmData/binTypeRepository.js';
import { changeFarmData } from '../farmData/changeFarmData.js';
import {
  countChanges,
  findPageEnd,
  listChanges,
} from './changeFeedRepository.js';
import { findPayloadError } from './payloadValidation.js';
import { applyOperations, getOperationScope } from './rules/index.js';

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
  return {
    ...(await listChanges(client, range)),
    remainingCount: await countChanges(client, range.farmId, range.until),
  };
}

/** Returns the API's `ChangesPage` after the cursor `since`, from one snapshot. */
export function getChanges(pool, account, since = INITIAL_CURSOR) {
  const farmId = account.farm.id;
  return withSnapshot(pool, async client => {
    const { until, serverTime } = await findPageEnd(client, farmId, since);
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
