import { ApiError } from '../../src/api/ApiError';

const waitUnlessAborted = (clock, delayMs, signal) =>
  new Promise(resolve => {
    const finishWait = () => {
      clock.clearTimeout(timerId);
      signal?.removeEventListener('abort', finishWait);
      resolve();
    };
    const timerId = clock.setTimeout(finishWait, delayMs);
    signal?.addEventListener('abort', finishWait);
  });

/** Creates a request interceptor that delays or fails requests on demand. */
export const createFaultInjector = clock => {
  let failure = null;
  let delayMs = 0;

  const consumeFailure = method => {
    if (!failure?.count || (failure.method ?? method) !== method) {
      return null;
    }
    failure.count -= 1;
    return failure;
  };

  return {
    /**
     * Fails the next `count` requests (default: all) with these `ApiError`
     * fields. `method` limits it to one API method; `afterCommit` applies the
     * request and then loses its response. Null clears the failure.
     */
    setFailure(nextFailure) {
      failure = nextFailure && { count: Infinity, ...nextFailure };
    },

    setDelay(nextDelayMs) {
      delayMs = nextDelayMs;
    },

    async interceptRequest(sendRequest, { method, signal }) {
      if (delayMs > 0 && !signal?.aborted) {
        await waitUnlessAborted(clock, delayMs, signal);
      }
      if (signal?.aborted) {
        throw new ApiError({ kind: 'cancelled' });
      }
      const requestFailure = consumeFailure(method);
      if (!requestFailure) {
        return sendRequest();
      }
      if (requestFailure.afterCommit) {
        sendRequest();
      }
      throw new ApiError(requestFailure);
    },
  };
};
