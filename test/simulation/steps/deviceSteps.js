import {
  eraseLocalData,
  stopApp,
} from '../../../src/services/lifecycleService';
import { renewSession } from '../../../src/services/sessionService';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../support/testClock';
import { advanceNetwork, deliverRequest, failRequests } from '../network';
import { scanBin } from './binSteps';
import { selectItem } from './selectItem';

const FAILURES = [
  { kind: 'network' },
  { kind: 'timeout' },
  { kind: 'invalidResponse' },
  { kind: 'http', status: 503 },
];
const CLOCK_SKEWS_MS = [0, -HOUR_MS, HOUR_MS, -730 * DAY_MS, 730 * DAY_MS];
const IDLE_DURATIONS_MS = [MINUTE_MS, 20 * MINUTE_MS, 3 * HOUR_MS];

const startCycle = async device => {
  if (!device.connectivity.isConnected()) {
    return;
  }
  if (device.getSyncStatus().isSessionExpired) {
    await renewSession(device.runtime, device.account);
  } else {
    device.runtime.syncScheduler.syncNow();
  }
  await device.runUntilBlocked();
};

const startPush = async device => {
  await startCycle(device);
  return [...device.pendingRequests].find(
    ({ changes, body, error }) => changes && !body && !error,
  );
};

/** Runs a whole cycle, entering the password first if the app asks for it. */
export const syncFully = async (world, device) => {
  await startCycle(device);
  await advanceNetwork(world, device);
};

/** Runs part of a cycle, which leaves a request or a response in flight. */
export const syncPartly = async (world, device, step) => {
  await startCycle(device);
  await advanceNetwork(world, device, step.hopCount);
};

/** Runs part of a cycle, then loses the request or the response in flight. */
export const interruptSync = async (world, device, step) => {
  await syncPartly(world, device, step);
  await failRequests(world, device, selectItem(FAILURES, step.valueIndex));
};

/** Refuses a whole push with status 400. */
export const refusePush = async (world, device) => {
  const request = await startPush(device);
  if (request) {
    device.storage.cancelFailure();
    request.changes.forEach(change => (change.reason = 'request_refused'));
    await failRequests(world, device, { kind: 'http', status: 400 });
  }
};

/** Scans a bin, then kills the server process while it handles the push. */
export const killServer = async (world, device, step) => {
  await scanBin(world, device, step);
  device.connectivity.setConnected(true);
  const request = await startPush(device);
  if (request) {
    const farm = world.model.get(device.account.farmId);
    const { lastCommitTime } = farm;
    await deliverRequest(world, device, request, (operations, options) =>
      world.backend.pushAndKill(operations, options, step.valueIndex),
    );
    const phase = farm.lastCommitTime === lastCommitTime ? 'before' : 'after';
    world.statistics.increment(
      `fault server killed ${request.body ? 'after response' : `${phase} commit`}`,
    );
  }
};

/** Restores the connection, which starts a cycle, and lets that cycle end. */
export const connectDevice = (world, device) => {
  device.connectivity.setConnected(true);
  return advanceNetwork(world, device);
};

/** Loses the connection. The device's sync steps do nothing until it returns. */
export const disconnectDevice = async (world, device) => {
  device.connectivity.setConnected(false);
  await failRequests(world, device, { kind: 'network' });
};

/** Restarts the app, which loses whatever is in flight. */
export const restartApp = async (world, device) => {
  await stopApp(device.runtime);
  await device.start();
};

/** Signs out, which erases the queue, and signs in to an account of either farm. */
export const switchAccount = async ({ backend }, device, step) => {
  device.storage.cancelFailure();
  await eraseLocalData(device.runtime);
  await device.signIn(selectItem(backend.accounts, step.valueIndex));
};

/** Makes one of the device's next commits fail. */
export const failCommit = (world, device, step) =>
  device.storage.scheduleFailure(step.hopCount);

/** Sets the device's clock. */
export const skewClock = (world, device, step) => {
  device.clockSkewMs = selectItem(CLOCK_SKEWS_MS, step.valueIndex);
};

/** Advances time, so that every request in flight times out and timers fire. */
export const advanceTime = async (world, _, step) => {
  for (const device of world.devices) {
    await failRequests(world, device, { kind: 'timeout' });
  }
  await world.clock.advance(selectItem(IDLE_DURATIONS_MS, step.valueIndex));
};
