import { API_URL } from '@env';

import { createApi } from '../api/client';
import { systemClock } from '../utils/systemClock';
import { createConnectivity } from './connectivity';
import { databaseDriver } from './databaseDriver';
import { createHttpClient } from './httpClient';
import { keyStore } from './keyStore';
import { createNfcReader } from './nfc/nfcReader';
import { wakeLock } from './wakeLock';

/**
 * Creates the `dependencies` prop of `App` for Android and iOS.
 *
 * @throws {Error} If the bundle was built without an `https://` `API_URL`.
 */
export const createNativeDependencies = () => ({
  api: createApi(createHttpClient(API_URL)),
  clock: systemClock,
  connectivity: createConnectivity(),
  databaseDriver,
  keyStore,
  nfcReader: createNfcReader(),
  wakeLock,
});
