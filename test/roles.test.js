import { screen } from '@testing-library/react-native';
import { pressButton, queryButton } from './support/renderApp';
import {
  registerBinOnScreen,
  renderBuilder,
  renderHome,
  renderRejectedBatch,
  renderReview,
} from './support/screenFlows';
import { FARM } from './support/testServer';

const hasButton = name => queryButton(name) !== null;

describe.each`
  role           | canListBins | canChangeBin | canListSubmitted | canSubmit | canDeleteDraft
  ${'grower'}    | ${true}     | ${true}      | ${true}          | ${true}   | ${true}
  ${'logistics'} | ${false}    | ${false}     | ${true}          | ${true}   | ${false}
  ${'harvester'} | ${true}     | ${false}     | ${false}         | ${false}  | ${false}
`('the $role role', ({ role, ...expected }) => {
  const account = FARM[role];

  test(`is offered the Bins list: ${expected.canListBins}`, async () => {
    await renderHome({ account });

    expect(hasButton('Bins')).toBe(expected.canListBins);
  });

  test(`is offered Edit and Delete on a bin: ${expected.canChangeBin}`, async () => {
    const { app } = await renderHome({ account });

    await registerBinOnScreen(app);

    expect(hasButton('Edit bin')).toBe(expected.canChangeBin);
    expect(hasButton('Delete')).toBe(expected.canChangeBin);
  });

  test(`is offered submitted batches: ${expected.canListSubmitted}`, async () => {
    await renderHome({ account });

    await pressButton('Batches');

    expect(screen.queryByRole('tab', { name: 'Submitted' }) !== null).toBe(
      expected.canListSubmitted,
    );
  });

  test(`is offered Confirm and submit: ${expected.canSubmit}`, async () => {
    await renderReview({ account, loadedCount: 1 });

    expect(hasButton('Confirm and submit')).toBe(expected.canSubmit);
  });

  test(`is offered Delete draft: ${expected.canDeleteDraft}`, async () => {
    await renderBuilder({ account });

    expect(hasButton('Delete draft')).toBe(expected.canDeleteDraft);
  });
});

test('logistics is offered Reopen as draft', async () => {
  await renderRejectedBatch('Wrong vehicle', { account: FARM.logistics });

  expect(hasButton('Reopen as draft')).toBe(true);
});

test('a harvester is not shown a batch that is no longer a draft', async () => {
  const { api, app, otherDevice, batchId } = await renderBuilder({
    account: FARM.harvester,
    loadedCount: 1,
  });
  await otherDevice.submitDraft(batchId);
  await otherDevice.syncNow();
  api.rejectBatch(batchId, 'Wrong vehicle');

  await app.triggerSync();

  expect(screen.getByText('This batch has been submitted')).toBeVisible();
  expect(hasButton('Reopen as draft')).toBe(false);
});
