import {
  renderTagScanner,
  runInAct,
} from '../../test/support/native/renderTagScanner';

let scanner;

const setAvailability = availability =>
  runInAct(() => scanner.nfcReader.setAvailability(availability));

beforeEach(async () => {
  scanner = await renderTagScanner();
});

test('checks availability on mount', () => {
  expect(scanner.result.current.availability).toBe('available');
});

test('pauses when NFC is switched off', async () => {
  await setAvailability('disabled');

  expect(scanner.result.current).toMatchObject({
    status: 'paused',
    availability: 'disabled',
    problem: 'disabled',
  });
});

test('resumes when NFC is switched back on', async () => {
  await setAvailability('disabled');

  await setAvailability('available');

  expect(scanner.result.current.status).toBe('scanning');
});

test('does not resume a scan that was stopped while NFC was off', async () => {
  await setAvailability('disabled');
  await runInAct(scanner.result.current.stopScanning);

  await setAvailability('available');

  expect(scanner.result.current.status).toBe('idle');
});

describe('when NFC is switched back on in Settings', () => {
  beforeEach(async () => {
    await setAvailability('disabled');
    await scanner.setAppState('background');
    await setAvailability('available');
  });

  test('does not scan in the background', () => {
    expect(scanner.nfcReader.getState().isScanning).toBe(false);
  });

  test('resumes in the foreground', async () => {
    await scanner.setAppState('active');

    expect(scanner.nfcReader.getState().isScanning).toBe(true);
  });
});

test('checks again on returning to the foreground', async () => {
  await scanner.setAppState('background');
  jest
    .spyOn(scanner.nfcReader, 'getAvailability')
    .mockResolvedValue('disabled');

  await scanner.setAppState('active');

  expect(scanner.result.current.availability).toBe('disabled');
});

test('does not reopen the iOS sheet when it closes with the radio off', async () => {
  await scanner.setAppState('inactive');
  await runInAct(() => scanner.nfcReader.interruptScan('disabled'));

  await scanner.setAppState('active');

  expect(scanner.result.current.status).toBe('paused');
});
