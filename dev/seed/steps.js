import { v4 as createUuid } from 'uuid';
import {
  applyOperations,
  getOperationScope,
} from '../../server/src/sync/rules/index.js';
import { HARVEST_FARM, SEED_REFERENCE } from './reference.js';

/**
 * One server transaction of the seed.
 *
 * @typedef {object} SeedStep
 * @property {string} occurredAt The time to use as the state's `now`.
 * @property {object} scope The farm and records that `apply` reads.
 * @property {(farmState: object) => void} apply Throws on an unexpected result.
 */

const assertReason = ({ reason }, expectedReason) => {
  if (reason !== expectedReason) {
    throw new Error(
      `seed result must be ${expectedReason ?? 'ok'}, received ${reason ?? 'ok'}`,
    );
  }
};

/** Creates a SyncOp made at `payload.updatedAt`. */
export const createOperation = (
  entity,
  entityId,
  payload,
  kind = 'upsert',
) => ({
  id: createUuid(),
  entity,
  entityId,
  kind,
  payload,
  createdAt: payload.updatedAt,
});

/** @returns {SeedStep} A push of `operations` from the phone of `user`. */
export const createPushStep = ({
  occurredAt,
  user,
  operations,
  expectedReason,
}) => ({
  occurredAt,
  scope: getOperationScope(user.farmId, operations),
  apply: farmState =>
    applyOperations(farmState, operations, user).forEach(result =>
      assertReason(result, expectedReason),
    ),
});

/** @returns {SeedStep} The staff rule `applyRule` on a mid-harvest batch. */
export const createStaffStep = (occurredAt, applyRule, command) => ({
  occurredAt,
  scope: { farmId: HARVEST_FARM.id, batchIds: [command.batchId] },
  apply: farmState =>
    assertReason(
      applyRule(farmState, { ...command, actor: SEED_REFERENCE.staffAccount }),
    ),
});
