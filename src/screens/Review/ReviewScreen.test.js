import { screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { pressButton, queryButton } from '../../../test/support/renderApp';
import { renderReview } from '../../../test/support/screenFlows';

const renderChangedBatch = async () => {
  const { app, otherDevice, batchId, bins } = await renderReview({
    loadedCount: 1,
    binCount: 2,
  });
  await otherDevice.scanBins(batchId, [bins[1]]);
  await otherDevice.syncNow();
  await app.triggerSync();
};

test('names every reason that blocks submitting', async () => {
  await renderReview({ details: {} });

  expect(
    screen.getAllByRole('button', { name: /^(Add at least|Enter the)/ }),
  ).toHaveLength(4);
});

test('a reason focuses its field', async () => {
  await renderReview({ details: {} });

  await pressButton('Enter the haulier');

  const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
  expect(focusedInput.props['aria-label']).toBe('Haulier');
});

test('Confirm does not work after a sync has changed the batch', async () => {
  await renderChangedBatch();

  expect(screen.getByText('This batch has just changed')).toBeVisible();
  expect(queryButton('Confirm and submit')).toBeDisabled();
});

test('a changed batch is submitted once it has been checked', async () => {
  await renderChangedBatch();

  await pressButton('I have checked it');
  await pressButton('Confirm and submit');

  expect(queryButton('View 2 bins and notes')).toBeVisible();
});
