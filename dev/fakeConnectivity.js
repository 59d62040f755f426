import { ApiError } from '../src/api/ApiError';
import { interceptRequests } from './interceptRequests';
import { createObservable } from './observable';

/** Creates a `connectivity` that a test or a development panel switches. */
export const createFakeConnectivity = (isInitiallyConnected = true) => {
  const isConnected = createObservable(isInitiallyConnected);
  return {
    subscribe: isConnected.subscribe,
    refresh: async () => isConnected.getValue(),
    isConnected: isConnected.getValue,
    setConnected: isConnected.setValue,
  };
};

/**
 * Wraps `api` so that requests fail while `connectivity` is off. Disconnecting
 * during a request loses its response.
 */
export const requireConnection = (api, connectivity) => {
  const assertConnected = () => {
    if (!connectivity.isConnected()) {
      throw new ApiError({ kind: 'network' });
    }
  };
  return interceptRequests(api, async sendRequest => {
    assertConnected();
    const response = await sendRequest();
    assertConnected();
    return response;
  });
};
