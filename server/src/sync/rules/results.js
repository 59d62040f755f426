const CONFLICT_MESSAGES = {
  batch_not_accepted: 'The batch status is not accepted',
  batch_not_draft: 'The batch status is not draft',
  batch_not_empty: 'The draft still contains bins',
  batch_not_found: 'The batch does not exist on this farm',
  batch_not_rejected: 'The batch status is not rejected',
  batch_not_submitted: 'The batch status is not submitted',
  bin_not_found: 'The bin does not exist on this farm',
  bin_not_registered: 'The bin status is not registered',
  bins_unavailable: 'The bins in binIds are unavailable',
  duplicate_dispatch_number: 'Another open batch has this fruitDispatchNumber',
  duplicate_tag: 'A tag ID is already registered to another bin',
  superseded: 'A later change to the record takes precedence',
};

/**
 * @typedef {object} RuleResult
 * @property {'ok' | 'conflict' | 'error'} status
 * @property {string} [reason]
 * @property {string} [message]
 * @property {string[]} [binIds]
 */

/** @type {RuleResult} */
export const OK = Object.freeze({ status: 'ok' });

/**
 * @param {keyof CONFLICT_MESSAGES} reason
 * @param {{binIds?: string[]}} [details]
 * @returns {RuleResult}
 */
export function createConflict(reason, details) {
  const message = CONFLICT_MESSAGES[reason];
  return { status: 'conflict', reason, message, ...details };
}

/**
 * @param {string} message Names the invalid field.
 * @returns {RuleResult}
 */
export function createPayloadError(message) {
  return { status: 'error', reason: 'invalid_payload', message };
}

/** @returns {RuleResult} */
export function createRoleError(role, actionName) {
  const message = `Role ${role} may not perform ${actionName}`;
  return { status: 'error', reason: 'forbidden', message };
}
