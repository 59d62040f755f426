import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
} from '../../../test/support/renderApp';
import { setUpDevice } from '../../../test/support/scenarios';
import { renderHome } from '../../../test/support/screenFlows';

const renderOneBatchOfEachStatus = async () => {
  const { api, device, bins } = await setUpDevice({ binCount: 3 });
  const acceptedBatchId = await device.submitBins([bins[0]], {
    fruitDispatchNumber: 'FD-0001',
  });
  const rejectedBatchId = await device.submitBins([bins[1]], {
    fruitDispatchNumber: 'FD-0002',
  });
  await device.submitBins([bins[2]], { fruitDispatchNumber: 'FD-0003' });
  await device.createDraft();
  await device.syncNow();
  api.acceptBatch(acceptedBatchId);
  api.rejectBatch(rejectedBatchId, 'Wrong vehicle');
  await renderApp(device);
  await pressButton('Batches');
};

test.each([
  ['Draft', ['Batch 4']],
  ['Submitted', ['Batch 3']],
  ['Accepted/Rejected', ['Batch 2', 'Batch 1']],
])('the %s segment lists %j', async (segment, expectedNames) => {
  await renderOneBatchOfEachStatus();

  await pressControl('tab', segment);

  expect(
    screen.getAllByText(/^Batch \d$/).map(({ children }) => children[0]),
  ).toEqual(expectedNames);
});

test('an empty segment says so', async () => {
  await renderHome();

  await pressButton('Batches');

  expect(screen.getByText('No draft batches')).toBeVisible();
});
