import axios from 'axios';
import { clear, createStore } from 'idb-keyval';
import { createApi } from '../../../src/api/client';
import { systemClock } from '../../../src/utils/systemClock';
import { createFailingDriver } from '../../failingDatabaseDriver';
import {
  createFakeConnectivity,
  requireConnection,
} from '../../fakeConnectivity';
import { createFakeNfcReader } from '../../fakeNfcReader';
import { createObservable } from '../../observable';
import {
  createBrowserDatabaseDriver,
  createBrowserKeyStore,
} from './browserDatabase';
import { captureDeviceOutput } from './deviceOutput';
import { createFontScaleSetter } from './fontScale';
import { createPersistentFakeApi } from './persistentFakeApi';

const ERASE_REQUEST_ENTRY = 'eraseRequested';
const DEFAULT_SETTINGS = {
  isConnected: true,
  nfcAvailability: 'available',
  presentedTagIds: [],
};

// Storage is erased on the next load, when the app cannot be in the middle of a write.
const eraseAndReload = () => {
  sessionStorage.setItem(ERASE_REQUEST_ENTRY, 'true');
  window.parent.location.reload();
};

const openStorage = async storageName => {
  const storage = createStore(storageName, 'entries');
  if (sessionStorage.getItem(ERASE_REQUEST_ENTRY)) {
    localStorage.removeItem(storageName);
    await clear(storage);
    sessionStorage.removeItem(ERASE_REQUEST_ENTRY);
  }
  return storage;
};

// localStorage is synchronous, so an immediate reload keeps a changed setting.
const createDeviceControls = storageName => {
  const settings =
    JSON.parse(localStorage.getItem(storageName)) ?? DEFAULT_SETTINGS;
  const connectivity = createFakeConnectivity(settings.isConnected);
  const presentedTagIds = createObservable(settings.presentedTagIds);
  const nfcReader = createFakeNfcReader();
  nfcReader.setAvailability(settings.nfcAvailability);

  const saveSettings = () =>
    localStorage.setItem(
      storageName,
      JSON.stringify({
        isConnected: connectivity.isConnected(),
        nfcAvailability: nfcReader.getState().availability,
        presentedTagIds: presentedTagIds.getValue(),
      }),
    );
  connectivity.subscribe(saveSettings);
  presentedTagIds.subscribe(saveSettings);
  nfcReader.subscribeToAvailability(saveSettings);

  return { connectivity, nfcReader, presentedTagIds };
};

/**
 * Creates the app's `dependencies` for a browser, and the `standIns` through
 * which the panel and the browser tests control them.
 *
 * @param {{backend: 'fake'|'server', storageName: string}} config
 */
export const createStandIns = async ({ backend, storageName }) => {
  const storage = await openStorage(storageName);
  const controls = createDeviceControls(storageName);
  const { api, fakeApi } =
    backend === 'fake'
      ? await createPersistentFakeApi({ storage, clock: systemClock })
      : { api: createApi(axios.create({ baseURL: location.origin })) };

  const dependencies = {
    api: requireConnection(api, controls.connectivity),
    clock: systemClock,
    connectivity: controls.connectivity,
    databaseDriver: createFailingDriver(
      await createBrowserDatabaseDriver(storage),
    ),
    keyStore: createBrowserKeyStore(storage),
    nfcReader: controls.nfcReader,
    wakeLock: { acquire() {}, release() {} },
  };

  const standIns = {
    ...dependencies,
    ...controls,
    ...captureDeviceOutput(),
    fakeApi,
    setFontScale: createFontScaleSetter(),
    eraseAndReload,
  };
  return { dependencies, standIns };
};
