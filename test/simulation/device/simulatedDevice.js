import { setImmediate } from 'node:timers/promises';
import { createFakeConnectivity } from '../../../dev/fakeConnectivity';
import { getBatchPage } from '../../../src/services/batchQueryService';
import { createRuntime } from '../../../src/services/createRuntime';
import { startApp, stopApp } from '../../../src/services/lifecycleService';
import { signIn } from '../../../src/services/sessionService';
import { createDeviceActions } from '../../support/deviceActions';
import { createChangeLog } from '../oracle/changeLog';
import { createMemoryStorage } from './memoryStorage';
import { createPendingRequests } from './pendingRequests';

/** Creates a phone that runs the app's services and sync, and a log of what its user did. */
export const createSimulatedDevice = ({ backend, clock }) => {
  const storage = createMemoryStorage();
  const connectivity = createFakeConnectivity();
  const { api, pendingRequests } = createPendingRequests(backend.api);
  const deviceClock = {
    now: () => backend.now() + device.clockSkewMs,
    // The test clock awaits a callback's result, and a cycle ends only in a later step.
    setTimeout: (callback, delayMs) =>
      clock.setTimeout(() => {
        callback();
      }, delayMs),
    clearTimeout: clock.clearTimeout,
  };

  const device = {
    ...createDeviceActions(() => device.runtime),
    clockSkewMs: 0,
    connectivity,
    pendingRequests,
    storage,

    getSyncStatus: () => device.runtime.store.getState().sync,
    listBatches: (...statuses) =>
      getBatchPage(device.runtime, { statuses, limit: -1, offset: 0 }),

    /** Resolves when the app is idle or waits for a response. Its other work is microtasks. */
    runUntilBlocked: async () => {
      await setImmediate();
      for (const request of pendingRequests) {
        if (request.method === 'pushOperations') {
          const [operations] = request.requestArguments;
          request.changes ??= device.changeLog.matchRequest(operations);
        }
      }
    },

    start: () => {
      device.runtime = createRuntime({
        ...storage,
        api,
        clock: deviceClock,
        connectivity,
      });
      return startApp(device.runtime);
    },
    signIn: account => {
      device.account = account;
      device.changeLog = createChangeLog();
      return signIn(device.runtime, account);
    },
    dispose: async () => {
      await stopApp(device.runtime);
      await storage.databaseDriver.deleteDatabase();
    },
  };
  return device;
};
