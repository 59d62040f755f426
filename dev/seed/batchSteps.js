import {
  acceptBatch,
  rejectBatch,
  returnBins,
} from '../../server/src/sync/rules/index.js';
import { REJECT_REASON } from './batches.js';
import { SEED_BINS } from './bins.js';
import { createSeedId, HARVEST_FARM } from './reference.js';
import { createOperation, createPushStep, createStaffStep } from './steps.js';
import { getSeedTimestamp } from './timestamps.js';

// Hours after a batch is created.
const LOADED_HOURS = 1.6;
const CONFIRMED_HOURS = 1.9;
const RECEIVED_HOURS = 2.15;
const DECIDED_HOURS = 3.6;
const RETURNED_HOURS = 5.2;

const UNRETURNED_BIN_COUNT = 12;

const { grower, logistics, harvester } = HARVEST_FARM;

const formatDispatchNumber = (nowMs, localNumber) =>
  `FD-${new Date(nowMs).getFullYear() % 100}-0${400 + localNumber}`;

/** Returns the steps that take one of `SEED_BATCHES` to its `outcome`. */
export const createBatchSteps = (batch, nowMs) => {
  const { localNumber, daysAgo, startHour, firstBinNumber, binCount } = batch;
  const batchId = createSeedId(`batch ${localNumber}`);
  const binIds = SEED_BINS.slice(firstBinNumber - 1)
    .slice(0, binCount)
    .map(bin => bin.id);
  const details = {
    ...batch.details,
    fruitDispatchNumber: formatDispatchNumber(nowMs, localNumber),
  };
  const getTime = hours => getSeedTimestamp(nowMs, daysAgo, startHour + hours);

  const createUpsertStep = (hours, fields) =>
    createPushStep({
      occurredAt: getTime(hours),
      user: logistics,
      operations: [
        createOperation('batch', batchId, {
          ...fields,
          updatedAt: getTime(hours),
        }),
      ],
    });

  const createSubmitStep = (overrides, expectedReason) => {
    const updatedAt = getTime(CONFIRMED_HOURS);
    const payload = { ...details, ...overrides, binIds, updatedAt };
    return createPushStep({
      occurredAt: getTime(RECEIVED_HOURS),
      user: localNumber % 2 === 1 ? grower : logistics,
      operations: [createOperation('batch', batchId, payload, 'submit')],
      expectedReason,
    });
  };

  const createAcceptedSteps = returnedBinIds => [
    createSubmitStep(),
    createStaffStep(getTime(DECIDED_HOURS), acceptBatch, { batchId }),
    createStaffStep(getTime(RETURNED_HOURS), returnBins, {
      batchId,
      binIds: returnedBinIds,
    }),
  ];

  const stepCreatorsByOutcome = {
    draft: () => [createUpsertStep(LOADED_HOURS, details)],
    // Reuses the previous batch's dispatch number, so the batch stays a draft.
    refused: () => [
      createSubmitStep(
        { fruitDispatchNumber: formatDispatchNumber(nowMs, localNumber - 1) },
        'duplicate_dispatch_number',
      ),
    ],
    submitted: () => [createSubmitStep()],
    rejected: () => [
      createSubmitStep(),
      createStaffStep(getTime(DECIDED_HOURS), rejectBatch, {
        batchId,
        reason: REJECT_REASON,
      }),
    ],
    partlyReturned: () =>
      createAcceptedSteps(binIds.slice(0, -UNRETURNED_BIN_COUNT)),
    returned: () => createAcceptedSteps(binIds),
  };

  return [
    createUpsertStep(0, { localNumber }),
    createPushStep({
      occurredAt: getTime(LOADED_HOURS),
      user: harvester,
      operations: binIds.map((binId, index) =>
        createOperation('bin', binId, {
          batchId,
          updatedAt: getTime((LOADED_HOURS * (index + 1)) / binCount),
        }),
      ),
    }),
    ...stepCreatorsByOutcome[batch.outcome](),
  ];
};
