import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  runInApp,
  typeText,
} from '../../../test/support/renderApp';
import { renderBuilder } from '../../../test/support/screenFlows';
import { SECOND_MS } from '../../../test/support/testClock';
import { FARM } from '../../../test/support/testServer';
import { editBatch } from '../../services/batchService';

const openDetails = () => pressControl('tab', 'Dispatch details');

const renderForm = async options => {
  const scenario = await renderBuilder({ loadedCount: 1, ...options });
  await openDetails();
  return scenario;
};

const editOnOtherDevice = async ({ app, otherDevice, batchId }, details) => {
  await editBatch(otherDevice.runtime, { batchId, ...details });
  await otherDevice.syncNow();
  await app.triggerSync();
};

describe('typed text', () => {
  const typeDriver = async () => {
    const scenario = await renderForm();
    await typeText('Driver', 'Owen Hale');
    return scenario;
  };

  test('reaches Review without a pause', async () => {
    await typeDriver();

    await pressButton('Review');

    expect(screen.getByText('Owen Hale')).toBeVisible();
  });

  test('survives Back', async () => {
    const { api, app } = await typeDriver();

    await pressButton('Go back');
    await app.triggerSync();

    expect(api.listBatches(FARM.id)).toMatchObject([
      { driverName: 'Owen Hale' },
    ]);
  });

  test('survives the app being closed with the field still focused', async () => {
    const { app, device } = await typeDriver();
    await app.advanceClock(SECOND_MS);
    await app.close();

    await renderApp(device);
    await pressButton('Continue loading');
    await openDetails();

    expect(screen.getByLabelText('Driver')).toHaveDisplayValue('Owen Hale');
  });

  test('is saved at once when the app leaves the foreground', async () => {
    const { api, app } = await typeDriver();

    await app.setAppState('background');
    await app.triggerSync();

    expect(api.listBatches(FARM.id)).toMatchObject([
      { driverName: 'Owen Hale' },
    ]);
  });

  test('survives an incoming edit of the same field', async () => {
    const scenario = await typeDriver();

    await editOnOtherDevice(scenario, { driverName: 'Carys Lloyd' });

    expect(screen.getByLabelText('Driver')).toHaveDisplayValue('Owen Hale');
  });

  test('gives way to a later edit once its field is left', async () => {
    const scenario = await typeDriver();
    await runInApp(() => fireEvent(screen.getByLabelText('Driver'), 'blur'));
    await scenario.app.advanceClock(SECOND_MS);

    await editOnOtherDevice(scenario, { driverName: 'Carys Lloyd' });

    expect(screen.getByLabelText('Driver')).toHaveDisplayValue('Carys Lloyd');
  });
});

describe('a dispatch number that is too long', () => {
  const typeLongNumber = async () => {
    await renderForm();
    await typeText('Fruit Dispatch Number', 'FD-2027-04125');
  };

  test('keeps Review closed and shows the rule', async () => {
    await typeLongNumber();

    await pressButton('Review');

    expect(queryButton('Confirm and submit')).toBeNull();
    expect(screen.getByText(/^Use 6–12 letters/)).toBeVisible();
  });

  test('is not discarded without a question', async () => {
    await typeLongNumber();

    await pressButton('Go back');

    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});

test('a recent haulier is one tap', async () => {
  const { app, otherDevice, bins } = await renderForm({
    binCount: 2,
    details: {},
  });
  await otherDevice.submitBins([bins[1]], { haulierName: 'Teme Freight' });
  await otherDevice.syncNow();
  await app.triggerSync();

  await pressControl('radio', 'Teme Freight');

  expect(screen.getByLabelText('Haulier')).toHaveDisplayValue('Teme Freight');
});
