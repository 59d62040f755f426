import { get, set } from 'idb-keyval';
import { createFakeApi } from '../../fakeApi';
import { createSeededState } from '../../fakeServer/seededState';
import { interceptRequests } from '../../interceptRequests';
import { SEED_REFERENCE } from '../../seed/reference';

const STATE_ENTRY = 'fakeApiState';

/**
 * Creates the seeded fake API with its state in `storage`. A request resolves
 * after that state is stored, so a reload never leaves the app ahead of it.
 */
export const createPersistentFakeApi = async ({ storage, clock }) => {
  const state =
    (await get(STATE_ENTRY, storage)) ?? createSeededState(clock.now());
  const fakeApi = createFakeApi({ ...SEED_REFERENCE, clock, state });

  let lastWrite;
  fakeApi.subscribe(() => {
    lastWrite = set(STATE_ENTRY, state, storage);
  });

  const api = interceptRequests(fakeApi, async sendRequest => {
    const response = await sendRequest();
    await lastWrite;
    return response;
  });
  return { api, fakeApi };
};
