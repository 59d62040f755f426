import { createSeedHistory } from '../seed/history';
import { SEED_REFERENCE } from '../seed/reference';
import { changeFarm, createServerState } from './serverState';

/** Returns a fake API `state` that holds the seed's history up to `nowMs`. */
export const createSeededState = nowMs => {
  const state = createServerState(SEED_REFERENCE);
  for (const { occurredAt, scope, apply } of createSeedHistory(nowMs)) {
    changeFarm(
      state,
      { farmId: scope.farmId, nowMs: Date.parse(occurredAt) },
      apply,
    );
  }
  return state;
};
