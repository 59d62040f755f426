import { getLatest } from './timestamps.js';

/**
 * One farm's records for the duration of one transaction. The rules read and
 * mutate this object and nothing else.
 *
 * @typedef {object} FarmState
 * @property {string} farmId
 * @property {string} changedAt Change-feed position given to changed records.
 * @property {string} now Time of the request; defaults to `changedAt`.
 * @property {Map<string, object>} bins Stored bins by ID.
 * @property {Map<string, object>} batches Stored batches by ID.
 * @property {Map<string, object>} binTypes Bin types by ID.
 * @property {Map<string, object>} results Earlier results by operation ID.
 * @property {Set<string>} registeredTagIds Tag IDs in use on any farm.
 * @property {() => number} allocateBinNumber Returns a number never used before.
 * @property {object} changes What the rules changed, for the caller to save.
 */

/**
 * @param {Omit<FarmState, 'changes'>} data
 * @returns {FarmState}
 */
export function createFarmState(data) {
  return {
    now: data.changedAt,
    ...data,
    changes: {
      bins: new Set(),
      batches: new Set(),
      releasedTags: [],
      claimedTags: new Map(),
      submissions: [],
      decisions: [],
      operations: [],
    },
  };
}

function assignFields(state, record, fields) {
  Object.assign(record, fields, {
    updatedAt: getLatest(fields.updatedAt, record.updatedAt),
    changedAt: state.changedAt,
  });
}

/** Changes or inserts a stored bin. Its `updatedAt` never decreases. */
export function writeBin(state, bin, fields = {}) {
  assignFields(state, bin, fields);
  state.bins.set(bin.id, bin);
  state.changes.bins.add(bin);
}

/** Changes or inserts a stored batch. Its `updatedAt` never decreases. */
export function writeBatch(state, batch, fields = {}) {
  assignFields(state, batch, fields);
  state.batches.set(batch.id, batch);
  state.changes.batches.add(batch);
}

/** Assigns a free tag ID to a bin. */
export function claimTag(state, tagId, binId) {
  state.registeredTagIds.add(tagId);
  state.changes.claimedTags.set(tagId, { tagId, farmId: state.farmId, binId });
}

/** Frees a tag ID that one of this farm's bins holds. */
export function releaseTag(state, tagId) {
  state.registeredTagIds.delete(tagId);
  state.changes.claimedTags.delete(tagId);
  state.changes.releasedTags.push({ tagId, farmId: state.farmId });
}

/** Appends an event to a batch's timeline. */
export function appendEvent(state, batch, event) {
  const { type, occurredAt, actorName = null, reason = null } = event;
  writeBatch(state, batch, {
    events: [...batch.events, { type, occurredAt, actorName, reason }],
    updatedAt: occurredAt,
  });
}
