import { screen } from '@testing-library/react-native';
import {
  pressButton,
  queryButton,
  renderApp,
} from '../../../test/support/renderApp';
import { setUpDevice } from '../../../test/support/scenarios';
import { renderHome } from '../../../test/support/screenFlows';
import { FARM } from '../../../test/support/testServer';

const renderStorageError = async () => {
  const { device } = await setUpDevice();
  jest
    .spyOn(device.dependencies.keyStore, 'readKey')
    .mockResolvedValueOnce(null);
  await renderApp(device);
};

test('Try again opens the data after an empty key read', async () => {
  await renderStorageError();

  await pressButton('Try again');

  expect(screen.getByText(FARM.name)).toBeVisible();
});

test('a cancelled reset erases nothing', async () => {
  await renderStorageError();

  await pressButton('Reset Cassis on this phone');
  await pressButton('Cancel');
  await pressButton('Try again');

  expect(screen.getByText(FARM.name)).toBeVisible();
});

test('a confirmed reset starts signed out', async () => {
  await renderStorageError();

  await pressButton('Reset Cassis on this phone');
  await pressButton('Erase and start again');

  expect(queryButton('Sign in')).toBeVisible();
});

test('a crashed screen offers a restart that returns to Home', async () => {
  const { app } = await renderHome();
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  jest
    .spyOn(app.nfcReader, 'subscribeToAvailability')
    .mockImplementation(() => {
      throw new Error('Unexpected failure');
    });
  await pressButton('Bins');
  consoleSpy.mockRestore();

  await pressButton('Restart Cassis');

  expect(screen.getByText(FARM.name)).toBeVisible();
});
