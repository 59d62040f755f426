import {
  DISPATCH_FIELDS,
  getDispatchDetails,
  validateDispatchField,
} from './dispatchDetails';
import limits from './limits.json';

export const MAX_BINS_PER_BATCH = limits.batch.binIds.maxItems;

/**
 * @typedef {object} Blocker
 * @property {string} field `bins` or a dispatch field.
 * @property {'no_bins'|'too_many_bins'|'refused_bins'|'required'|'invalid_format'|'duplicate_dispatch_number'} reason
 * @property {number} [batchNumber] The batch that has the same dispatch number.
 */

const validateBins = bins =>
  [
    bins.length < limits.batch.binIds.minItems && 'no_bins',
    bins.length > MAX_BINS_PER_BATCH && 'too_many_bins',
    bins.some(bin => bin.isRegistrationRefused) && 'refused_bins',
  ]
    .filter(Boolean)
    .map(reason => ({ field: 'bins', reason }));

/**
 * Lists everything that prevents a draft from being submitted.
 * @param {object} batch A batch with its `bins`.
 * @param {object|null} duplicateBatch Another open batch with the same dispatch number.
 * @returns {Blocker[]}
 */
export const validateSubmission = (batch, duplicateBatch) => {
  const blockers = validateBins(batch.bins);
  if (duplicateBatch) {
    blockers.push({
      field: 'fruitDispatchNumber',
      reason: 'duplicate_dispatch_number',
      batchNumber: duplicateBatch.localNumber,
    });
  }
  for (const field of DISPATCH_FIELDS) {
    const reason = validateDispatchField(field, batch[field]);
    if (reason) {
      blockers.push({ field, reason });
    }
  }
  return blockers;
};

/** Returns what a person confirms by submitting: the dispatch fields and `binIds`. */
export const getSubmission = batch => ({
  ...getDispatchDetails(batch),
  binIds: batch.binIds,
});

/** Tells whether two submissions have equal fields and the same bins, in any order. */
export const isSameSubmission = (first, second) =>
  DISPATCH_FIELDS.every(field => first[field] === second[field]) &&
  first.binIds.length === second.binIds.length &&
  first.binIds.every(binId => second.binIds.includes(binId));
