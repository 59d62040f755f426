import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Vibration } from 'react-native';
import {
  pressButton,
  runInApp,
  typeText,
} from '../../../test/support/renderApp';
import { renderScanning } from '../../../test/support/screenFlows';
import { FARM } from '../../../test/support/testServer';
import { getVibrationPattern } from '../../utils/vibration';

const expectBinCount = binCount =>
  expect(screen.getByText(`Room for ${60 - binCount} more`)).toBeVisible();

const expectVibration = signal =>
  expect(Vibration.vibrate).toHaveBeenLastCalledWith(
    getVibrationPattern(signal),
  );

// Both of the farm's bins are in batch 2, which `loadBins` makes on the other device.
const renderWithOtherBatch = async loadBins => {
  const scenario = await renderScanning({ binCount: 2, details: {} });
  const { app, otherDevice, bins } = scenario;
  const otherBatchId = await otherDevice[loadBins](bins);
  await otherDevice.syncNow();
  await app.triggerSync();
  return { ...scenario, otherBatchId };
};

test('keeps every one of 60 quick scans after one tap', async () => {
  const { app, bins } = await renderScanning({ binCount: 60 });

  await runInApp(() => app.nfcReader.queueTags(bins.map(bin => bin.tagA)));

  expect(await screen.findByText('The lorry is full')).toBeVisible();
});

test('announces an added bin with the count', async () => {
  const { app, bins } = await renderScanning({ binCount: 1 });

  await app.scanTag(bins[0].tagB);

  expectVibration('added');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'B-000001 added. 1 of 60 bins',
  );
});

test("puts the count and the last bin on the system's NFC sheet", async () => {
  const { app, bins } = await renderScanning({ binCount: 1 });

  await app.scanTag(bins[0].tagA);

  expect(app.nfcReader.getState().message).toBe('1 of 60 bins\nB-000001 added');
});

test('ignores a second scan of the same bin with a short vibration', async () => {
  const { app, bins } = await renderScanning({ loadedCount: 1 });

  await app.scanTag(bins[0].tagB);

  expectBinCount(1);
  expectVibration('repeated');
});

test('refuses the 61st bin with the reason', async () => {
  const { app, bins } = await renderScanning({ loadedCount: 60, binCount: 61 });

  await app.scanTag(bins[60].tagA);

  expect(screen.getByText('Not added: this batch is full')).toBeVisible();
  expectVibration('refused');
});

test('a scan that cannot be saved is refused', async () => {
  const { app, bins } = await renderScanning({ binCount: 1 });
  app.setDatabaseFailure('database or disk is full');

  await app.scanTag(bins[0].tagA);

  expectVibration('refused');
  expect(app.nfcReader.getState().message).toMatch(/storage is full/);
});

test('Undo removes the last bin', async () => {
  const { app, bins } = await renderScanning({ binCount: 1 });
  await app.scanTag(bins[0].tagA);

  await pressButton('Undo');

  expectBinCount(0);
});

describe('a dispatched bin', () => {
  test('is refused with the reason', async () => {
    const { app, bins } = await renderWithOtherBatch('submitBins');

    await app.scanTag(bins[0].tagA);

    expect(screen.getByText('Not added: B-000001 is dispatched')).toBeVisible();
  });

  test('is accepted on the next scan if the processor has returned it', async () => {
    const { api, app, bins, otherBatchId } =
      await renderWithOtherBatch('submitBins');
    api.acceptBatch(otherBatchId);
    api.returnBins(otherBatchId);

    await app.scanTag(bins[0].tagA);
    await app.scanTag(bins[0].tagA);

    expectBinCount(1);
  });
});

describe('a bin in another draft', () => {
  const renderMovePrompt = async () => {
    const scenario = await renderWithOtherBatch('createDraft');
    await scenario.app.scanTag(scenario.bins[0].tagA);
    return scenario;
  };

  test('stays there if the move is declined', async () => {
    await renderMovePrompt();

    await pressButton('Leave in batch 2');

    expectBinCount(0);
  });

  test('is asked about again for the next bin after a single move', async () => {
    const { app, bins } = await renderMovePrompt();
    await pressButton('Move to batch 1');

    await app.scanTag(bins[1].tagA);

    expect(screen.getByText('In batch 2')).toBeOnTheScreen();
  });

  test('moves without a prompt after one answer for all', async () => {
    const { app, bins } = await renderMovePrompt();
    await pressButton('Move all I scan from batch 2');

    await app.scanTag(bins[1].tagA);

    expectBinCount(2);
  });

  test('goes back to that draft on Undo', async () => {
    const { api, app, otherBatchId } = await renderMovePrompt();
    await pressButton('Move to batch 1');

    await pressButton('Undo');
    await app.triggerSync();

    expect(api.listBins(FARM.id).map(bin => bin.batchId)).toEqual([
      otherBatchId,
      otherBatchId,
    ]);
  });
});

test('Register this bin keeps the tag as Tag A and returns with the bin added', async () => {
  const { app } = await renderScanning({ binCount: 1 });
  await app.scanTag('04A2B91C5F6E80');

  await pressButton('Register this bin');
  await pressButton('Next: scan tags');
  await app.scanTag();
  await pressButton('Save');

  expectBinCount(1);
  expect(screen.getByText('04A2B91C5F6E80')).toBeVisible();
  expect(screen.getByText('Ready for the next bin')).toBeVisible();
});

describe('an unknown tag', () => {
  test('signals that scanning has stopped', async () => {
    const { app } = await renderScanning();

    await app.scanTag();

    expectVibration('paused');
  });

  test('is added without a question if a sync brings its bin', async () => {
    const { app, otherDevice } = await renderScanning();
    const bin = await otherDevice.registerBin();
    await otherDevice.syncNow();

    await app.scanTag(bin.tagA);

    expectBinCount(1);
  });

  test('is not asked about while the previous one is being registered', async () => {
    const { app } = await renderScanning();
    await runInApp(() =>
      ['04000001', '04000002'].forEach(app.nfcReader.presentTag),
    );

    await pressButton('Register this bin');

    expect(screen.getByText('Choose a bin type')).toBeVisible();
  });
});

test('a paused scan resumes with one tap', async () => {
  const { app } = await renderScanning();
  await runInApp(() => app.nfcReader.interruptScan('cancelled'));

  await pressButton('Paused – tap to scan');

  expect(app.nfcReader.getState().isScanning).toBe(true);
});

test('Done releases the reader and the wake lock', async () => {
  const { app } = await renderScanning();

  await pressButton('Done');

  expect(app.nfcReader.getState().isScanning).toBe(false);
  expect(app.wakeLock.release).toHaveBeenCalled();
});

test('stops with a vibration when another device submits the batch', async () => {
  const { app, otherDevice, batchId } = await renderScanning({
    loadedCount: 1,
  });
  await otherDevice.submitDraft(batchId);
  await otherDevice.syncNow();

  await app.triggerSync();

  expect(screen.getByText('This batch has been submitted')).toBeVisible();
  expectVibration('paused');
});

test('a phone without NFC adds a bin by its code', async () => {
  const { app } = await renderScanning({ binCount: 2 });
  await app.setNfcAvailability('unsupported');

  await pressButton('Add by code');
  await typeText('Search by tag ID or bin code', 'b-2');
  await pressButton('B-000002');

  expect(screen.getByText('Batch 1 · 1 bin')).toBeVisible();
});
