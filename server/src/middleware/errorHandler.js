import { ApiError } from '../errors.js';

const MAX_MESSAGE_LENGTH = 300;
const REASON_BY_STATUS = {
  404: 'not_found',
  405: 'method_not_allowed',
  415: 'unsupported_media_type',
};

function describeBadRequest(error) {
  // JSON.parse quotes the body in its message, and a body may hold a password.
  if (error.type === 'entity.parse.failed') {
    return 'request/body must be a JSON object or array';
  }
  if (error.errno !== undefined) {
    return 'request/body does not match its Content-Encoding';
  }
  return error.message.slice(0, MAX_MESSAGE_LENGTH);
}

// The body parser and the request validator throw errors that have a `status`.
function toApiError(error) {
  if (error instanceof ApiError) {
    return error;
  }
  if (error.status === 400) {
    return new ApiError('invalid_request', {
      message: describeBadRequest(error),
    });
  }
  if (error.status === 413) {
    const message = `request/body must not exceed ${error.limit} bytes`;
    return new ApiError('payload_too_large', { message });
  }
  const reason = REASON_BY_STATUS[error.status] ?? 'internal_error';
  return new ApiError(reason, { cause: error });
}

/** Responds to any error with `{reason, message}`, and logs the cause of a 5xx. */
export function handleApiError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }
  const { status, reason, message, cause, retryAfterSeconds } =
    toApiError(error);
  if (status >= 500) {
    request.log.error({ err: cause }, message);
  }
  if (retryAfterSeconds) {
    response.set('Retry-After', String(retryAfterSeconds));
  }
  response.status(status).json({ reason, message });
}
