/** A request that did not produce the expected response. */
export class ApiError extends Error {
  /**
   * @param {object} details
   * @param {'network'|'timeout'|'cancelled'|'invalidResponse'|'http'} details.kind
   * @param {number} [details.status] HTTP status, when `kind` is `http`.
   * @param {string} [details.reason] The `reason` of the server's error body.
   * @param {string} [details.message]
   */
  constructor({ kind, status, reason, message }) {
    super(message ?? `API request failed: kind=${kind}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.reason = reason;
  }
}
