import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  queryButton,
  renderApp,
  runInApp,
} from '../../../test/support/renderApp';
import {
  setUpDuplicateBin,
  setUpRefusedSubmit,
} from '../../../test/support/scenarios';
import { renderBuilder } from '../../../test/support/screenFlows';

const removeBin = code =>
  runInApp(() => fireEvent(queryButton(code), 'accessibilityAction'));

test("a row's accessibility action removes its bin", async () => {
  await renderBuilder({ loadedCount: 2 });

  await removeBin('B-000001');

  expect(screen.getByText(/^B-\d+$/)).toHaveTextContent('B-000002');
});

test('Undo puts a removed bin back', async () => {
  await renderBuilder({ loadedCount: 1 });
  await removeBin('B-000001');

  await pressButton('Undo');

  expect(screen.getByText('B-000001')).toBeVisible();
});

test('deleting the draft returns to a Home without it', async () => {
  await renderBuilder({ loadedCount: 1 });

  await pressButton('Delete draft');
  await pressButton('Delete draft');

  expect(screen.getByText('No lorry is being loaded')).toBeVisible();
});

test('a refused submission says where each missing bin is', async () => {
  await renderApp((await setUpRefusedSubmit()).device);

  await pressButton('Batch 1: submission refused');

  expect(screen.getByText('B-000001')).toBeVisible();
  expect(screen.getByText('Batch 2 · Submitted')).toBeVisible();
});

test("one tap replaces the duplicates with the farm's bins", async () => {
  await renderApp((await setUpDuplicateBin()).device);
  await pressButton('Continue loading');

  await pressButton('Use the existing bins');

  expect(screen.getByText(/^(B-\d+|Pending code)$/)).toHaveTextContent(
    'B-000001',
  );
});
