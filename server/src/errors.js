const ERROR_CATALOGUE = {
  invalid_request: [400, 'The request is invalid'],
  invalid_credentials: [401, 'The username or password is incorrect'],
  invalid_token: [401, 'The bearer token is missing, expired or revoked'],
  account_disabled: [403, 'The account or its farm is disabled'],
  not_found: [404, 'No route matches the request path'],
  method_not_allowed: [405, 'The route does not support the request method'],
  payload_too_large: [413, 'The request body is too large'],
  unsupported_media_type: [
    415,
    'The request body must be UTF-8 application/json, optionally gzipped',
  ],
  too_many_attempts: [429, 'Too many failed sign-in attempts'],
  internal_error: [500, 'The server could not complete the request'],
  database_unavailable: [503, 'The database did not respond'],
};

/** A refusal of a whole request, sent as `{reason, message}`. */
export class ApiError extends Error {
  /**
   * @param {keyof ERROR_CATALOGUE} reason
   * @param {{message?: string, cause?: Error, retryAfterSeconds?: number}} [details]
   */
  constructor(reason, { message, cause, retryAfterSeconds } = {}) {
    const [status, defaultMessage] = ERROR_CATALOGUE[reason];
    super(message ?? defaultMessage, { cause });
    this.name = 'ApiError';
    this.reason = reason;
    this.status = status;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
