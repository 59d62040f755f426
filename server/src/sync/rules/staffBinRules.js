import { findActiveBin, insertBin, markBinDeleted } from './binLifecycle.js';
import { claimTag, releaseTag, writeBin } from './farmState.js';
import { OK, createConflict, createPayloadError } from './results.js';

const TAG_POSITIONS = ['tagA', 'tagB'];

/** Deletes a bin in any status and frees its tags. Submitted lists keep it. */
export function retireBin(state, { binId }) {
  const bin = findActiveBin(state, binId);
  if (!bin) {
    return createConflict('bin_not_found');
  }
  markBinDeleted(state, bin, state.now);
  return OK;
}

/**
 * Retires a bin and creates `newBinId` on the target farm with the same code,
 * type and tags. Notes, people and times stay with the source farm.
 */
export function transferBin(sourceState, targetState, transfer) {
  const { binId, newBinId, actor } = transfer;
  const result = retireBin(sourceState, { binId });
  if (result.status === 'ok') {
    const { code, binTypeId, tagA, tagB } = sourceState.bins.get(binId);
    const createdAt = targetState.now;
    insertBin(
      targetState,
      { id: newBinId, code, binTypeId, tagA, tagB, notes: '', createdAt },
      actor,
    );
  }
  return result;
}

/** Replaces the tag at `position`, `tagA` or `tagB`, and frees the old tag ID. */
export function replaceTag(state, { binId, position, tagId }) {
  if (!TAG_POSITIONS.includes(position)) {
    return createPayloadError(
      `position must be tagA or tagB, received ${position}`,
    );
  }
  const bin = findActiveBin(state, binId);
  if (!bin) {
    return createConflict('bin_not_found');
  }
  if (bin[position] === tagId) {
    return OK;
  }
  if (state.registeredTagIds.has(tagId)) {
    return createConflict('duplicate_tag');
  }
  releaseTag(state, bin[position]);
  claimTag(state, tagId, binId);
  writeBin(state, bin, { [position]: tagId, updatedAt: state.now });
  return OK;
}
