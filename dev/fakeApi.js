import { acceptBatch, rejectBatch, returnBins } from '../server/src/sync/rules';
import { createEndpoints } from './fakeServer/endpoints';
import { createFaultInjector } from './fakeServer/faultInjector';
import {
  changeFarm,
  createServerState,
  listRecords,
} from './fakeServer/serverState';
import { interceptRequests } from './interceptRequests';
import { createObservable } from './observable';

const DEFAULT_STAFF_ACCOUNT = { id: 'staff', displayName: 'Priya Nair' };

/**
 * Creates an `api` that runs the server's sync rules in memory, with controls
 * for the processor's decisions and for request faults.
 *
 * @param {object} options
 * @param {object} options.clock
 * @param {{id, name, growerCode}[]} options.farms
 * @param {{id, username, password, farmId, role, displayName}[]} options.accounts
 * @param {{id, name, capacityKg, active}[]} options.binTypes
 * @param {number} [options.pageSize]
 * @param {number} [options.tokenLifetimeMs]
 * @param {object} [options.state] Existing data, which the API then mutates.
 */
export const createFakeApi = ({
  clock,
  farms,
  binTypes,
  staffAccount = DEFAULT_STAFF_ACCOUNT,
  state = createServerState({ farms, binTypes }),
  ...options
}) => {
  const { interceptRequest, setFailure, setDelay } = createFaultInjector(clock);
  const endpoints = createEndpoints({ ...options, state, clock, farms });

  const revision = createObservable(0);
  const runAndNotify = action => {
    const result = action();
    revision.setValue(revision.getValue() + 1);
    return result;
  };

  const applyStaffRule = (applyRule, command) => {
    const { batchId } = command;
    const farm = farms.find(({ id }) =>
      state.farmDataById.get(id).batches.has(batchId),
    );
    if (!farm) {
      throw new Error(`batchId ${batchId} matches no batch`);
    }
    const { status, reason } = runAndNotify(() =>
      changeFarm(state, { farmId: farm.id, nowMs: clock.now() }, farmState =>
        applyRule(farmState, { ...command, actor: staffAccount }),
      ),
    );
    if (status !== 'ok') {
      throw new Error(
        `${applyRule.name} refused batchId ${batchId}: ${reason}`,
      );
    }
  };

  return {
    ...interceptRequests(endpoints, (sendRequest, request) =>
      interceptRequest(() => runAndNotify(sendRequest), request),
    ),
    acceptBatch: batchId => applyStaffRule(acceptBatch, { batchId }),
    rejectBatch: (batchId, reason) =>
      applyStaffRule(rejectBatch, { batchId, reason }),
    returnBins: (batchId, binIds) =>
      applyStaffRule(returnBins, { batchId, binIds }),
    setBinTypes: nextBinTypes =>
      runAndNotify(() => {
        state.binTypes = nextBinTypes;
      }),
    expireTokens: () => runAndNotify(() => state.sessionsByToken.clear()),
    setFailure,
    setDelay,
    listBins: farmId => listRecords(state, farmId).bins,
    listBatches: farmId => listRecords(state, farmId).batches,
    /** Calls its listener after each call that may have changed `state`. */
    subscribe: revision.subscribe,
  };
};
