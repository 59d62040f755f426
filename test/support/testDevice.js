import {
  createFakeConnectivity,
  requireConnection,
} from '../../dev/fakeConnectivity';
import { getBadgeStatus } from '../../src/domain/syncBadge';
import { createRuntime } from '../../src/services/createRuntime';
import { startApp, stopApp } from '../../src/services/lifecycleService';
import { signIn } from '../../src/services/sessionService';
import { addCleanup } from './cleanup';
import { createDeviceActions } from './deviceActions';
import { FARM } from './testServer';
import { createTestStorage } from './testStorage';

/**
 * Starts the app's services and sync, without screens, on an encrypted database.
 * @param {{api: object, clock: object}} server
 * @param {{account?: object|null}} [options] The account to sign in; null for none.
 */
export const createTestDevice = async (
  { api, clock },
  { account = FARM.grower } = {},
) => {
  let clockSkewMs = 0;
  const connectivity = createFakeConnectivity();
  const { directory, ...storage } = createTestStorage();
  const dependencies = {
    ...storage,
    api: requireConnection(api, connectivity),
    clock: { ...clock, now: () => clock.now() + clockSkewMs },
    connectivity,
  };

  const device = {
    ...createDeviceActions(() => device.runtime),
    dependencies,
    directory,
    runtime: null,

    getSession: () => device.runtime.store.getState().session,
    getSyncStatus: () => device.runtime.store.getState().sync,
    getBadgeStatus: () => getBadgeStatus(device.getSyncStatus()),
    syncNow: () => device.runtime.syncScheduler.syncNow(),
    waitUntilIdle: () => device.runtime.syncScheduler.waitUntilIdle(),
    setClockSkew: skewMs => {
      clockSkewMs = skewMs;
    },
    setConnected: async isConnected => {
      connectivity.setConnected(isConnected);
      await device.waitUntilIdle();
    },
    signIn: async credentials => {
      await signIn(device.runtime, credentials);
      await device.waitUntilIdle();
    },
    start: async () => {
      device.runtime = createRuntime(dependencies);
      await startApp(device.runtime);
      await device.waitUntilIdle();
    },
    stop: () => stopApp(device.runtime),
    restart: async () => {
      await device.stop();
      await device.start();
    },
  };

  await device.start();
  addCleanup(device.stop);
  if (account) {
    await device.signIn(account);
  }
  return device;
};

/** Syncs each device in order, then all of them again, so that each has every change. */
export const syncDevices = async devices => {
  for (const device of [...devices, ...devices]) {
    await device.syncNow();
  }
};
