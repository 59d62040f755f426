import { findActiveBin, insertBin, markBinDeleted } from './binLifecycle.js';
import { writeBin } from './farmState.js';
import { mergeFields } from './fieldEdits.js';
import { OK, createConflict, createPayloadError } from './results.js';

const BIN_CODE_MIN_DIGITS = 6;
const UNKNOWN_BIN_TYPE = createPayloadError(
  'payload.binTypeId must be the ID of a bin type',
);

/** Formats a bin number as its code: 123 is `B-000123`. */
export function formatBinCode(binNumber) {
  return `B-${String(binNumber).padStart(BIN_CODE_MIN_DIGITS, '0')}`;
}

function checkRepeatedRegistration(bin, { tagA, tagB }) {
  if (bin.deleted) {
    return createConflict('bin_not_found');
  }
  return bin.tagA === tagA && bin.tagB === tagB
    ? OK
    : createPayloadError('payload.tagA and payload.tagB cannot be changed');
}

/** Creates a bin with a new code, unless either tag is in use on any farm. */
export function registerBin(state, { entityId, values, updatedAt, user }) {
  const { binTypeId, tagA, tagB, notes = '' } = values;
  if (tagA === tagB) {
    return createPayloadError('payload.tagB must differ from payload.tagA');
  }
  if (!state.binTypes.has(binTypeId)) {
    return UNKNOWN_BIN_TYPE;
  }
  if (state.bins.has(entityId)) {
    return checkRepeatedRegistration(state.bins.get(entityId), values);
  }
  if ([tagA, tagB].some(tagId => state.registeredTagIds.has(tagId))) {
    return createConflict('duplicate_tag');
  }
  const code = formatBinCode(state.allocateBinNumber());
  insertBin(
    state,
    { id: entityId, code, binTypeId, tagA, tagB, notes, createdAt: updatedAt },
    user,
  );
  return OK;
}

/** Changes the type or notes of a bin that is not dispatched. */
export function editBin(state, { entityId, values, updatedAt }) {
  if ('binTypeId' in values && !state.binTypes.has(values.binTypeId)) {
    return UNKNOWN_BIN_TYPE;
  }
  const bin = findActiveBin(state, entityId);
  if (!bin) {
    return createConflict('bin_not_found');
  }
  if (bin.status === 'dispatched') {
    return createConflict('bin_not_registered');
  }
  writeBin(state, bin, mergeFields(bin, values, updatedAt));
  return OK;
}

/** Deletes a bin that is in no batch. */
export function deleteBin(state, { entityId, updatedAt }) {
  const bin = state.bins.get(entityId);
  if (!bin) {
    return createConflict('bin_not_found');
  }
  if (bin.deleted) {
    return OK;
  }
  if (bin.status !== 'registered') {
    return createConflict('bin_not_registered');
  }
  markBinDeleted(state, bin, updatedAt);
  return OK;
}
