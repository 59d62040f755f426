/** A change that the local rules refuse. Nothing was written. */
export class RuleError extends Error {
  /**
   * @param {string} reason Identifies the rule, e.g. `batch_not_draft`.
   * @param {string} message
   * @param {object} [details] Data that a screen needs to explain the refusal.
   */
  constructor(reason, message, details = {}) {
    super(message);
    this.name = 'RuleError';
    this.reason = reason;
    this.details = details;
  }
}
