// Builders of SyncOps. `fields` override the payload, including `updatedAt`.
import { randomBytes, randomUUID } from 'node:crypto';

// The server clamps a future time to the time of the request.
const REQUEST_TIME = '2999-01-01T00:00:00.000Z';

function createRandomHex(byteCount) {
  return randomBytes(byteCount).toString('hex').toUpperCase();
}

function createOperation(entity, entityId, kind, fields) {
  return {
    id: randomUUID(),
    entity,
    entityId,
    kind,
    payload: { updatedAt: REQUEST_TIME, ...fields },
    createdAt: new Date().toISOString(),
  };
}

export function createTagId() {
  return `04${createRandomHex(6)}`;
}

export function editBin(binId, fields) {
  return createOperation('bin', binId, 'upsert', fields);
}

/** `fields` must include `binTypeId`. */
export function registerBin(binId, fields) {
  return editBin(binId, {
    tagA: createTagId(),
    tagB: createTagId(),
    notes: '',
    ...fields,
  });
}

export function addBin(binId, batchId, fields) {
  return editBin(binId, { batchId, ...fields });
}

export function removeBin(binId, previousBatchId, fields) {
  return editBin(binId, { batchId: null, previousBatchId, ...fields });
}

export function deleteBin(binId, fields) {
  return createOperation('bin', binId, 'delete', fields);
}

export function editBatch(batchId, fields) {
  return createOperation('batch', batchId, 'upsert', fields);
}

export function createBatch(batchId, fields) {
  return editBatch(batchId, { localNumber: 1, ...fields });
}

export function deleteBatch(batchId, fields) {
  return createOperation('batch', batchId, 'delete', fields);
}

export function submitBatch(batchId, binIds, fields) {
  return createOperation('batch', batchId, 'submit', {
    fruitDispatchNumber: `FD-${createRandomHex(4)}`,
    haulierName: 'Marches Haulage',
    vehicleReg: 'VX24 KLM',
    driverName: 'Owen Hale',
    notes: '',
    binIds,
    ...fields,
  });
}

export function reopenBatch(batchId, fields) {
  return editBatch(batchId, { status: 'draft', ...fields });
}
