import pino from 'pino';
import { pinoHttp } from 'pino-http';

// Allow lists. The default serializers would log headers, which hold tokens and
// cookies, and every error property, including request bodies and row values.
const serializers = {
  req: request => ({
    id: request.id,
    method: request.method,
    path: request.path,
    ipAddress: request.ip,
  }),
  res: response => ({ statusCode: response.statusCode }),
  err: ({ name, message, code, stack }) => ({ name, message, code, stack }),
};

/**
 * Creates a JSON logger.
 * @param {{logLevel: string}} config
 * @param {{write: (line: string) => void}} [destination] Defaults to stdout.
 */
export function createLogger({ logLevel }, destination) {
  return pino({ level: logLevel, serializers }, destination);
}

/** Creates middleware that logs each request and provides `request.log`. */
export function createRequestLogger(logger) {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}
