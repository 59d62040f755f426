import { render, screen, userEvent } from '@testing-library/react-native';

import { createFakeNfcReader } from '../fakeNfcReader';
import TagPanel from './TagPanel';

const pressButton = name =>
  userEvent.press(screen.getByRole('button', { name }));

let nfcReader;
let tagIds;

beforeEach(async () => {
  nfcReader = createFakeNfcReader();
  tagIds = [];
  nfcReader.startScan({
    message: 'Scan a bin',
    onTag: tagId => tagIds.push(tagId),
    onStop: () => {},
  });
  render(<TagPanel nfcReader={nfcReader} />);
  await pressButton('NFC');
});

test('presents a different new tag each time', async () => {
  await pressButton('Present a new tag');
  await pressButton('Present a new tag');

  expect(new Set(tagIds).size).toBe(2);
});

test('presents a previous tag again', async () => {
  await pressButton('Present a new tag');

  await pressButton(tagIds[0]);

  expect(tagIds).toEqual([tagIds[0], tagIds[0]]);
});

test('presents a typed tag', async () => {
  await userEvent.type(screen.getByLabelText('Tag ID'), '04:a2:b9:1c', {
    submitEditing: true,
  });

  expect(tagIds).toEqual(['04A2B91C']);
});

test('switches NFC off', async () => {
  await pressButton('Off');

  expect(nfcReader.getState().availability).toBe('disabled');
});
