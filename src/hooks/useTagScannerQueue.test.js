import { useState } from 'react';

import {
  renderTagScanner,
  runInAct,
} from '../../test/support/native/renderTagScanner';
import { useTagScanner } from './useTagScanner';

const TAG_IDS = ['04000001', '04000002', '04000003'];

/** Reads every tag while the handler of the first one is still pending. */
const renderWithPendingHandler = async () => {
  let settlers;
  const onTag = jest.fn().mockReturnValueOnce(
    new Promise((resolve, reject) => {
      settlers = { resolve, reject };
    }),
  );
  const scanner = await renderTagScanner({ onTag });
  await scanner.presentTags(...TAG_IDS);
  return { ...scanner, ...settlers, onTag };
};

test('delivers no tag while the previous handler is pending', async () => {
  const { onTag } = await renderWithPendingHandler();

  expect(onTag).toHaveBeenCalledTimes(1);
});

test.each(['resolve', 'reject'])(
  'delivers queued tags in order after a handler calls %s',
  async settlerName => {
    const scanner = await renderWithPendingHandler();

    await runInAct(scanner[settlerName]);

    expect(scanner.onTag.mock.calls.flat()).toEqual(TAG_IDS);
  },
);

test('reports a rejected handler as a scan that was not saved', async () => {
  const { reject, result } = await renderWithPendingHandler();

  await runInAct(reject);

  expect(result.current.problem).toBe('notSaved');
});

test('delivers queued tags after unmount', async () => {
  const { onTag, resolve, unmount } = await renderWithPendingHandler();

  unmount();
  await runInAct(resolve);

  expect(onTag.mock.calls.flat()).toEqual(TAG_IDS);
});

test('delivers queued tags after scanning stops', async () => {
  const { onTag, resolve, result } = await renderWithPendingHandler();

  await runInAct(result.current.stopScanning);
  await runInAct(resolve);

  expect(onTag.mock.calls.flat()).toEqual(TAG_IDS);
});

test('delivers queued tags to the latest handler', async () => {
  const { resolve, setOptions } = await renderWithPendingHandler();
  const onTag = jest.fn();

  setOptions({ onTag });
  await runInAct(resolve);

  expect(onTag.mock.calls.flat()).toEqual(TAG_IDS.slice(1));
});

test('shows each handler the state that the previous one set', async () => {
  const useTagList = ({ message }) => {
    const [tagIds, setTagIds] = useState([]);
    const onTag = tagId => setTagIds([...tagIds, tagId]);
    return { tagIds, ...useTagScanner({ message, onTag }) };
  };
  const { presentTags, result } = await renderTagScanner({}, useTagList);

  await presentTags(...TAG_IDS);

  expect(result.current.tagIds).toEqual(TAG_IDS);
});

test('lets a handler stop and restart the reader', async () => {
  const onTag = jest.fn(async () => {
    await scanner.result.current.stopScanning();
    scanner.result.current.startScanning();
  });
  const scanner = await renderTagScanner({ onTag });

  await scanner.presentTags(TAG_IDS[0]);
  await scanner.presentTags(TAG_IDS[1]);

  expect(onTag).toHaveBeenCalledTimes(2);
});
