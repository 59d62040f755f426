const API_METHODS = ['login', 'getReference', 'pushOperations', 'getChanges'];

/**
 * Returns the request methods of `api`, each wrapped by `interceptor`.
 *
 * @param {object} api
 * @param {(sendRequest: Function, request: {method: string, signal?: AbortSignal}) => Promise} interceptor
 */
export const interceptRequests = (api, interceptor) =>
  Object.fromEntries(
    API_METHODS.map(method => [
      method,
      (...args) =>
        interceptor(() => api[method](...args), {
          method,
          signal: args.at(-1)?.signal,
        }),
    ]),
  );
