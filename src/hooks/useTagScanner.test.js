import { Vibration } from 'react-native';

import {
  renderTagScanner,
  runInAct,
} from '../../test/support/native/renderTagScanner';
import { getVibrationPattern } from '../utils/vibration';

const RANDOM_TAG_ID = '08A1B2C3';
const EXITS = [
  ['blur', () => runInAct(() => scanner.navigation.navigate('Other'))],
  ['unmount', () => scanner.unmount()],
  ['background', () => scanner.setAppState('background')],
];

let scanner;

beforeEach(async () => {
  scanner = await renderTagScanner({
    getProblemMessage: problem => `Problem: ${problem}`,
  });
});

test('holds one wake lock however often scanning is started', async () => {
  await runInAct(scanner.result.current.startScanning);

  expect(scanner.wakeLock.acquire).toHaveBeenCalledTimes(1);
  expect(scanner.wakeLock.release).not.toHaveBeenCalled();
});

test.each([
  ...EXITS,
  ['stopScanning', () => runInAct(scanner.result.current.stopScanning)],
  [
    'a timeout',
    () => runInAct(() => scanner.nfcReader.interruptScan('timeout')),
  ],
])('releases the reader and the wake lock on %s', async (_name, endScan) => {
  await endScan();

  expect(scanner.nfcReader.getState().isScanning).toBe(false);
  expect(scanner.wakeLock.release).toHaveBeenCalledTimes(1);
});

test.each(EXITS)(
  'does not start the reader after %s',
  async (_name, exitScreen) => {
    await exitScreen();

    await runInAct(scanner.result.current.startScanning);

    expect(scanner.nfcReader.getState().isScanning).toBe(false);
  },
);

test('becomes idle without vibrating on stopScanning', async () => {
  await runInAct(scanner.result.current.stopScanning);

  expect(scanner.result.current.status).toBe('idle');
  expect(Vibration.vibrate).not.toHaveBeenCalled();
});

test.each(['cancelled', 'timeout', 'busy', 'failed'])(
  'pauses and vibrates when the reader stops as %s',
  async problem => {
    await runInAct(() => scanner.nfcReader.interruptScan(problem));

    expect(scanner.result.current).toMatchObject({ status: 'paused', problem });
    expect(Vibration.vibrate).toHaveBeenCalledWith(
      getVibrationPattern('paused'),
    );
  },
);

test('stays paused after a return from the background', async () => {
  await scanner.setAppState('background');
  await scanner.setAppState('active');

  expect(scanner.result.current.status).toBe('paused');
});

test('keeps scanning while the iOS sheet makes the app inactive', async () => {
  await scanner.setAppState('inactive');

  expect(scanner.result.current.status).toBe('scanning');
});

test('scans again after a pause', async () => {
  await runInAct(() => scanner.nfcReader.interruptScan('busy'));

  await runInAct(scanner.result.current.startScanning);

  expect(scanner.result.current).toMatchObject({
    status: 'scanning',
    problem: null,
  });
  expect(scanner.nfcReader.getState().message).toBe('Scan a bin');
});

test('updates the sheet when the message changes', () => {
  scanner.setOptions({ message: '12 bins' });

  expect(scanner.nfcReader.getState().message).toBe('12 bins');
});

test('refuses a random ID and keeps scanning', async () => {
  await scanner.presentTags(RANDOM_TAG_ID);

  expect(scanner.result.current).toMatchObject({
    status: 'scanning',
    problem: 'randomId',
  });
  expect(Vibration.vibrate).toHaveBeenCalledWith(
    getVibrationPattern('refused'),
  );
});

test('explains a problem on the sheet', async () => {
  await scanner.presentTags(RANDOM_TAG_ID);

  expect(scanner.nfcReader.getState().message).toBe('Problem: randomId');
});

test('clears a problem at the next tag', async () => {
  await scanner.presentTags(RANDOM_TAG_ID);

  await scanner.presentTags('04A2B91C5F6E80');

  expect(scanner.result.current.problem).toBeNull();
});
