import { createFakeApi } from '../../dev/fakeApi';
import {
  EMPTY_FARM,
  HARVEST_FARM,
  SEED_REFERENCE,
} from '../../dev/seed/reference';
import { createTestClock } from './testClock';

export const FARM = HARVEST_FARM;
export const OTHER_FARM = EMPTY_FARM;
export const [STANDARD_BIN_TYPE, LARGE_BIN_TYPE] = SEED_REFERENCE.binTypes;

/** Creates the fake API, with two empty farms, and the clock that it shares with its devices. */
export const createTestServer = options => {
  const clock = createTestClock();
  return {
    clock,
    api: createFakeApi({ ...SEED_REFERENCE, clock, ...options }),
  };
};

/**
 * Makes the next call of an API method wait after the server has handled it.
 * @returns {Promise<() => void>} Resolves, once the response is in flight, to
 *   the function that delivers it.
 */
export const holdNextResponse = (api, method) =>
  new Promise(onResponseHeld => {
    const sendRequest = api[method];
    api[method] = async (...requestArguments) => {
      api[method] = sendRequest;
      const response = await sendRequest(...requestArguments);
      await new Promise(onResponseHeld);
      return response;
    };
  });
