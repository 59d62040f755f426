import { ApiError } from '../../../src/api/ApiError';

/**
 * Creates an `api` whose sync requests stay in `pendingRequests` until the
 * simulation settles them or the app aborts them.
 */
export const createPendingRequests = backendApi => {
  const pendingRequests = new Set();

  const deferRequest = (method, requestArguments) => {
    const request = { method, requestArguments };
    const { signal } = requestArguments.at(-1);
    const cancelRequest = () =>
      request.reject(new ApiError({ kind: 'cancelled' }));
    const response = new Promise((resolve, reject) => {
      Object.assign(request, { resolve, reject });
    });
    pendingRequests.add(request);
    signal.addEventListener('abort', cancelRequest);
    if (signal.aborted) {
      cancelRequest();
    }
    return response.finally(() => {
      pendingRequests.delete(request);
      signal.removeEventListener('abort', cancelRequest);
    });
  };

  return {
    pendingRequests,
    api: {
      login: backendApi.login,
      getReference: (...args) => deferRequest('getReference', args),
      pushOperations: (...args) => deferRequest('pushOperations', args),
      getChanges: (...args) => deferRequest('getChanges', args),
    },
  };
};
