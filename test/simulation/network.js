// A request takes two hops: one to the server, which handles it, and one back.
// Any step of any device can run between two hops.
import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { ApiError } from '../../src/api/ApiError';
import { checkQueue } from './oracle/queueChecks';
import { checkResponse, getResponseRecords } from './oracle/responseChecks';
import { applyChanges } from './oracle/serverModel';

const MAX_HOP_COUNT = 1000;
// A body that ends early is an invalid response.
const KILLED_SERVER_KINDS = ['network', 'invalidResponse'];

/**
 * Passes a request to the server, and checks the response against the model.
 * @param {Function} [sendRequest] Replaces the backend's method for the request.
 */
export const deliverRequest = async (
  { backend, model, statistics },
  { account },
  request,
  sendRequest = backend.api[request.method],
) => {
  try {
    request.body = await sendRequest(...request.requestArguments);
  } catch (error) {
    if (error.status !== 401 && !KILLED_SERVER_KINDS.includes(error.kind)) {
      throw error;
    }
    request.error = error;
  }
  statistics.increment(`request ${request.method}`);
  if (request.changes) {
    const commitTime = await backend.getLastCommitTime(account.farmId);
    applyChanges(model, account, request.changes, commitTime).forEach(outcome =>
      statistics.increment(`result ${outcome}`),
    );
  }
  if (request.body) {
    checkResponse(model, account, request);
  }
};

const deliverResponse = async (device, request) => {
  if (request.error) {
    request.reject(request.error);
    await device.runUntilBlocked();
    return;
  }
  const commitCount = device.storage.getCommitCount();
  request.resolve(request.body);
  await setImmediate();
  device.changeLog.recordResponse({
    results: request.changes ? request.body : [],
    records: getResponseRecords(request),
    isStored: device.storage.getCommitCount() > commitCount,
  });
  await device.runUntilBlocked();
  // A response can clear a refusal, which is judged against that response.
  if (device.changeLog.getChanges().some(({ reason }) => reason)) {
    await checkQueue(device);
  }
};

/** Moves a device's requests on by `hopCount` hops, or until it sends no more. */
export const advanceNetwork = async (world, device, hopCount = Infinity) => {
  await device.runUntilBlocked();
  for (let index = 0; index < hopCount; index += 1) {
    assert(index < MAX_HOP_COUNT, `A cycle exceeded ${MAX_HOP_COUNT} hops`);
    const [request] = device.pendingRequests;
    if (!request) {
      return;
    }
    if (request.body || request.error) {
      await deliverResponse(device, request);
    } else {
      await deliverRequest(world, device, request);
    }
  }
};

/** Fails a device's pending requests, whether or not the server has handled them. */
export const failRequests = async ({ statistics }, device, failure) => {
  for (const request of device.pendingRequests) {
    statistics.increment(`fault lost ${request.body ? 'response' : 'request'}`);
    request.reject(new ApiError(failure));
  }
  await device.runUntilBlocked();
};
