import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { setUpDuplicateBin } from '../../../test/support/scenarios';
import { renderBuilder, renderHome } from '../../../test/support/screenFlows';

const renderRegisteredBin = async () => {
  await renderHome({ binCount: 1 });
  await pressButton('Bins');
  await pressButton('B-000001');
};

const renderDuplicateBin = async () => {
  await renderApp((await setUpDuplicateBin()).device);
  await pressButton('Continue loading');
  await pressButton('Pending code');
};

test('shows an edit after Save', async () => {
  await renderRegisteredBin();
  await pressButton('Edit bin');

  await pressControl('radio', 'Large 400 kg');
  await typeText('Notes', 'Cracked corner');
  await pressButton('Save');

  expect(screen.getByText('Large 400 kg')).toBeVisible();
  expect(screen.getByText('Cracked corner')).toBeVisible();
});

test('asks before leaving an unsaved edit', async () => {
  await renderRegisteredBin();
  await pressButton('Edit bin');
  await typeText('Notes', 'Cracked corner');

  await pressButton('Go back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('a deleted bin leaves the list', async () => {
  await renderRegisteredBin();

  await pressButton('Delete');
  await pressButton('Delete this bin');

  expect(screen.getByText(/^No bins yet/)).toBeVisible();
});

test('a bin in a batch cannot be edited or deleted', async () => {
  await renderBuilder({ loadedCount: 1 });

  await pressButton('B-000001');

  expect(screen.getByText('Batch 1 · Draft')).toBeVisible();
  expect(queryButton(/Edit bin|Delete/)).toBeNull();
});

test('a duplicate that the server found shows the support message', async () => {
  await renderDuplicateBin();

  expect(
    screen.getByText('Tag already registered elsewhere – contact support'),
  ).toBeVisible();
});

test("Use instead puts the farm's bin into the duplicate's batch", async () => {
  await renderDuplicateBin();

  await pressButton('Use B-000001 instead');

  expect(screen.getByRole('heading', { name: 'B-000001' })).toBeVisible();
  expect(screen.getByText('Batch 1 · Draft')).toBeVisible();
});
