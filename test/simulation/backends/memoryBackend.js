import { createFakeApi } from '../../../dev/fakeApi';
import {
  changeFarm,
  createServerState,
} from '../../../dev/fakeServer/serverState';
import { SEED_REFERENCE } from '../../../dev/seed/reference';
import * as rules from '../../../server/src/sync/rules';

const PAGE_SIZE = 3;

/** Creates one scenario's server: the fake API, which runs the real rules in memory. */
export const createMemoryBackend = clock => {
  const { farms, binTypes } = SEED_REFERENCE;
  const accounts = SEED_REFERENCE.accounts.map(account => ({ ...account }));
  const reference = { farms, accounts, binTypes };
  const state = createServerState(reference);

  return {
    ...reference,
    api: createFakeApi({ ...reference, clock, state, pageSize: PAGE_SIZE }),
    now: clock.now,
    getLastCommitTime: farmId =>
      new Date(state.farmDataById.get(farmId).changedAtMs).toISOString(),
    applyStaffRule: (farmId, ruleName, command) =>
      changeFarm(state, { farmId, nowMs: clock.now() }, farmState =>
        rules[ruleName](farmState, command),
      ),
    /** Stores an account's role and ends its tokens. */
    saveAccount: account => {
      for (const [token, { user }] of state.sessionsByToken) {
        if (user.id === account.id) {
          state.sessionsByToken.delete(token);
        }
      }
    },
  };
};
