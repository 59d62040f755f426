import {
  createFarmState,
  toBatchRecord,
  toBinRecord,
} from '../../server/src/sync/rules';

const toTimestamp = timeMs => new Date(timeMs).toISOString();

/** Creates the fake API's empty data. It can be structured-cloned. */
export const createServerState = ({ farms, binTypes }) => ({
  binTypes,
  farmDataById: new Map(
    farms.map(({ id }) => [
      id,
      {
        bins: new Map(),
        batches: new Map(),
        results: new Map(),
        changedAtMs: 0,
      },
    ]),
  ),
  registeredTagIds: new Set(),
  sessionsByToken: new Map(),
  lastBinNumber: 0,
  lastTokenNumber: 0,
});

/** Calls `applyRule` with the rules' `FarmState` for `farmId` at time `nowMs`. */
export const changeFarm = (state, { farmId, nowMs }, applyRule) => {
  const farmData = state.farmDataById.get(farmId);
  farmData.changedAtMs = Math.max(nowMs, farmData.changedAtMs + 1);
  const { changedAtMs, ...records } = farmData;
  return applyRule(
    createFarmState({
      ...records,
      farmId,
      changedAt: toTimestamp(changedAtMs),
      binTypes: new Map(state.binTypes.map(binType => [binType.id, binType])),
      registeredTagIds: state.registeredTagIds,
      allocateBinNumber: () => ++state.lastBinNumber,
    }),
  );
};

/** Returns the API records of the stored bins and batches matching `predicate`. */
export const listRecords = (state, farmId, predicate = () => true) => {
  const { bins, batches } = state.farmDataById.get(farmId);
  return {
    bins: Array.from(bins.values()).filter(predicate).map(toBinRecord),
    batches: Array.from(batches.values()).filter(predicate).map(toBatchRecord),
  };
};

/** Returns the records changed after `since`. A page never splits a timestamp. */
export const readChangePage = (state, { farmId, since, pageSize }) => {
  const { bins, batches } = state.farmDataById.get(farmId);
  const cursor = since ?? toTimestamp(0);
  const changeTimes = [...bins.values(), ...batches.values()]
    .map(record => record.changedAt)
    .filter(changedAt => changedAt > cursor)
    .sort();
  const nextCursor = changeTimes.slice(0, pageSize).at(-1) ?? cursor;
  const remainingCount = changeTimes.filter(time => time > nextCursor).length;
  return {
    ...listRecords(
      state,
      farmId,
      ({ changedAt }) => changedAt > cursor && changedAt <= nextCursor,
    ),
    nextCursor,
    hasMore: remainingCount > 0,
    remainingCount,
  };
};
