/** A change that the local rules refuse. Nothing was written. */
export class RuleError extends Error {
  /**
   * @param {string} reason Identifies the rule, e.g. `batch_not_draft`.
   * @param {string} message
   */
  constructor(reason, message) {
    super(message);
    this.name = 'RuleError';
    this.reason = reason;
  }
}
