import { waitFor } from '@testing-library/react-native';

import { createFakeNfcReader } from './fakeNfcReader';

const TAG_IDS = ['04000001', '04000002'];

test('reads nothing without an active scan', () => {
  expect(createFakeNfcReader().presentTag(TAG_IDS[0])).toBe(false);
});

test('normalizes a typed ID', () => {
  const nfcReader = createFakeNfcReader();
  const onTag = jest.fn();
  nfcReader.startScan({ onTag });

  nfcReader.presentTag('04:a2:b9:1c');

  expect(onTag).toHaveBeenCalledWith('04A2B91C');
});

test('emits queued tags in order once a scan starts', async () => {
  const nfcReader = createFakeNfcReader();
  const onTag = jest.fn();
  nfcReader.queueTags(TAG_IDS);

  nfcReader.startScan({ onTag });

  await waitFor(() => expect(onTag.mock.calls.flat()).toEqual(TAG_IDS));
});

test('stops a scan that starts with NFC off', async () => {
  const nfcReader = createFakeNfcReader();
  nfcReader.setAvailability('disabled');

  const reason = await new Promise(onStop => nfcReader.startScan({ onStop }));

  expect(reason).toBe('disabled');
});
