import { editBatch } from '../../src/services/batchService';
import { DISPATCH_DETAILS } from './deviceActions';
import { pressButton, pressControl, renderApp } from './renderApp';
import { setUpDevice, setUpTwoDevices } from './scenarios';
import { syncDevices } from './testDevice';

/** Opens the app on Home. Takes the options of `setUpDevice`. */
export const renderHome = async options => {
  const scenario = await setUpDevice(options);
  return { ...scenario, app: await renderApp(scenario.device) };
};

/**
 * Opens the builder of batch 1, which holds the first `loadedCount` of the
 * farm's `binCount` bins and is also on `otherDevice`.
 */
export const renderBuilder = async ({
  loadedCount = 0,
  binCount = loadedCount,
  details = DISPATCH_DETAILS,
  account,
} = {}) => {
  const scenario = await setUpTwoDevices({ binCount, account });
  const { device, otherDevice, batchId, bins } = scenario;
  await device.scanBins(batchId, bins.slice(0, loadedCount));
  await editBatch(device.runtime, { batchId, ...details });
  await syncDevices([device, otherDevice]);
  const app = await renderApp(device);
  await pressButton('Continue loading');
  return { ...scenario, app };
};

/** Like `renderBuilder`, and starts continuous scanning. */
export const renderScanning = async options => {
  const scenario = await renderBuilder(options);
  await pressButton('Scan bin');
  return scenario;
};

/** Like `renderBuilder`, and opens Review. */
export const renderReview = async options => {
  const scenario = await renderBuilder(options);
  await pressButton('Review');
  return scenario;
};

/** Opens batch 1, which the processor has rejected with `reason`. */
export const renderRejectedBatch = async (reason, options) => {
  const scenario = await setUpDevice({ binCount: 1, ...options });
  const { api, device, bins } = scenario;
  const batchId = await device.submitBins(bins);
  await device.syncNow();
  api.rejectBatch(batchId, reason);
  await renderApp(device);
  await pressButton('Batch 1 was rejected');
};

/** From Home, goes to the scanning step of Register bin. */
export const startRegistration = async () => {
  await pressButton('Register bin');
  await pressControl('radio', 'Standard 300 kg');
  await pressButton('Next: scan tags');
};

/** From Home, registers a bin with the given or new tags, and ends on Bin detail. */
export const registerBinOnScreen = async (app, tagA, tagB) => {
  await startRegistration();
  await app.scanTag(tagA);
  await app.scanTag(tagB);
  await pressButton('Save');
};

/** From Home, chooses an item of the menu. */
export const chooseMenuItem = async title => {
  await pressButton('Menu');
  await pressButton(title);
};
