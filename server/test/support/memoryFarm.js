import {
  acceptBatch,
  applyOperations,
  createFarmState,
  rejectBatch,
  returnBins,
} from '../../src/sync/rules/index.js';
import { createBatch, registerBin, submitBatch } from './operations.js';

export const STAFF = { id: 'staff-1', displayName: 'Priya Nair' };
export const GROWER = {
  id: 'user-1',
  role: 'grower',
  displayName: 'Helen Pryce',
};
export const REQUEST_MINUTE = 1000;

const BIN_TYPES = [
  { id: 'standard', name: 'Standard 300 kg', capacityKg: 300, active: true },
  { id: 'wooden', name: 'Wooden 250 kg', capacityKg: 250, active: false },
];

/** Returns the timestamp `minute` minutes into the test day. */
export function toTimestamp(minute) {
  return new Date(Date.UTC(2026, 6, 14, 0, minute)).toISOString();
}

/** Returns payload fields that date an operation at `minute`. */
export function atMinute(minute, fields) {
  return { updatedAt: toTimestamp(minute), ...fields };
}

/** Creates a farm with no records, on which the rules run without a database. */
export function createEmptyMemoryFarm(overrides) {
  let lastBinNumber = 0;
  const data = {
    farmId: 'farm-1',
    bins: new Map(),
    batches: new Map(),
    results: new Map(),
    binTypes: new Map(BIN_TYPES.map(binType => [binType.id, binType])),
    registeredTagIds: new Set(),
    allocateBinNumber: () => ++lastBinNumber,
    ...overrides,
  };
  const createState = (minute = REQUEST_MINUTE) =>
    createFarmState({ ...data, changedAt: toTimestamp(minute) });

  return {
    createState,
    getBin: binId => data.bins.get(binId),
    getBatch: batchId => data.batches.get(batchId),
    /** Applies one request as the grower and returns its last result. */
    push: (...operations) =>
      applyOperations(createState(), operations, GROWER).at(-1),
  };
}

/** Creates a farm with registered bins bin-1 to bin-3 and empty drafts batch-1 and batch-2. */
export function createMemoryFarm() {
  const farm = createEmptyMemoryFarm();
  const operations = [
    ...['bin-1', 'bin-2', 'bin-3'].map(binId =>
      registerBin(binId, atMinute(0, { binTypeId: 'standard' })),
    ),
    createBatch('batch-1', atMinute(0)),
    createBatch('batch-2', atMinute(0, { localNumber: 2 })),
  ];
  applyOperations(farm.createState(0), operations, GROWER);
  return farm;
}

/** As `createMemoryFarm`, with bin-1 and bin-2 submitted in batch-1 at minute 10. */
export function createFarmWithSubmittedBatch() {
  const farm = createMemoryFarm();
  const fields = atMinute(10, { fruitDispatchNumber: 'FD-0001' });
  farm.push(submitBatch('batch-1', ['bin-1', 'bin-2'], fields));
  return farm;
}

/** As `createFarmWithSubmittedBatch`, rejected at minute 20. */
export function createFarmWithRejectedBatch() {
  const farm = createFarmWithSubmittedBatch();
  rejectBatch(farm.createState(20), {
    batchId: 'batch-1',
    actor: STAFF,
    reason: 'Bin count',
  });
  return farm;
}

/** As `createFarmWithSubmittedBatch`, accepted at minute 20. */
export function createFarmWithAcceptedBatch() {
  const farm = createFarmWithSubmittedBatch();
  acceptBatch(farm.createState(20), { batchId: 'batch-1', actor: STAFF });
  return farm;
}

/** As `createFarmWithAcceptedBatch`, with both bins returned at minute 30. */
export function createFarmWithReturnedBins() {
  const farm = createFarmWithAcceptedBatch();
  returnBins(farm.createState(30), { batchId: 'batch-1', actor: STAFF });
  return farm;
}
