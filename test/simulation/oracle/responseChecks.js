import assert from 'node:assert/strict';
import { pickFields } from './pickFields';
import { getExpectedRecord } from './serverModel';

/** Lists the bins and batches in the response to a request. */
export const getResponseRecords = ({ method, body }) =>
  method === 'pushOperations'
    ? body.flatMap(({ record }) => record ?? [])
    : [...(body.bins ?? []), ...(body.batches ?? [])];

/** Promises 1 and 2: a record has each change once, and exactly what was confirmed. */
export const checkRecord = (farm, record) => {
  const expectedRecord = getExpectedRecord(farm, record.id);
  assert(expectedRecord, `The farm has no record with id ${record.id}`);
  const submitCount = record.events?.filter(
    ({ type }) => type === 'submitted',
  ).length;
  assert.deepEqual(
    pickFields({ ...record, submitCount }, expectedRecord),
    expectedRecord,
  );
};

// The server chooses a code, so the model adopts the first one that it sees.
const recordBinCode = (farms, bin, code) => {
  if (bin && !bin.fields.code) {
    const usedCodes = [...farms.values()].flatMap(({ bins }) =>
      [...bins.values()].map(({ fields }) => fields.code),
    );
    assert(code && !usedCodes.includes(code), `Code ${code} is not new`);
    bin.fields.code = code;
  }
};

// Promise 3.
const checkIsolation = (otherFarm, body) => {
  const { identifiers, bins, batches } = otherFarm;
  const text = JSON.stringify(body);
  const leakedValues = [
    ...identifiers,
    ...bins.keys(),
    ...batches.keys(),
  ].filter(value => text.includes(value));
  assert.deepEqual({ leakedValues }, { leakedValues: [] });
};

/** Asserts that the response to a request of `account` is what the model expects. */
export const checkResponse = (farms, account, request) => {
  const farm = farms.get(account.farmId);
  for (const otherFarm of farms.values()) {
    if (otherFarm !== farm) {
      checkIsolation(otherFarm, request.body);
    }
  }
  request.changes?.forEach((change, index) => {
    const { status, reason } = request.body[index];
    assert.deepEqual(
      [change.action, reason ?? status],
      [change.action, farm.outcomesByChange.get(change)],
    );
  });
  for (const record of getResponseRecords(request)) {
    recordBinCode(farms, farm.bins.get(record.id), record.code);
    checkRecord(farm, record);
  }
};
