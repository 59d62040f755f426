import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  queryButton,
  renderApp,
  runInApp,
} from '../../../test/support/renderApp';
import {
  setUpDevice,
  setUpRefusedSubmit,
} from '../../../test/support/scenarios';
import { chooseMenuItem, renderHome } from '../../../test/support/screenFlows';
import { DAY_MS } from '../../../test/support/testClock';
import { FARM } from '../../../test/support/testServer';

const renderUnsentBatch = async () => {
  const { device, bins } = await setUpDevice({ binCount: 2 });
  await device.setConnected(false);
  await device.submitBins(bins);
  await renderApp(device);
};

test('charts a load on the day of its confirmation', async () => {
  const { clock, device, bins } = await setUpDevice({ binCount: 2 });
  await device.submitBins(bins);
  await clock.advance(DAY_MS);

  await renderApp(device);

  expect(screen.getByLabelText('Thu: 2 bins · 0.6 t est.')).toBeVisible();
});

test('shows a banner for a submission that has not been sent', async () => {
  await renderUnsentBatch();

  expect(screen.getByText('Batch 1 has not been sent yet')).toBeVisible();
});

test('shows a banner for a refused submission', async () => {
  const { device } = await setUpRefusedSubmit();

  await renderApp(device);

  expect(screen.getByText('Batch 1: submission refused')).toBeVisible();
});

test('does not say All synced before the first download', async () => {
  const { api, device } = await setUpDevice({ account: null });
  api.setFailure({ kind: 'network', method: 'getChanges' });
  await device.signIn(FARM.grower);

  await renderApp(device);

  expect(queryButton('Not synced yet')).not.toHaveTextContent(/All synced/);
});

test('a double tap on New batch creates one batch', async () => {
  await renderHome();
  const button = queryButton('New batch');

  await runInApp(() => fireEvent.press(button));
  await runInApp(() => fireEvent.press(button));

  expect(screen.getByRole('heading', { name: /^Batch/ })).toHaveTextContent(
    'Batch 1',
  );
});

test('syncs when the app returns from the background', async () => {
  const { app } = await renderHome();
  await pressButton('New batch');
  await pressButton('Go back');

  await app.setAppState('background');
  await app.setAppState('active');

  expect(screen.getByText('All synced')).toBeVisible();
});

test('Sync now says when it has failed', async () => {
  await renderUnsentBatch();

  await chooseMenuItem('Sync now');

  expect(screen.getByText(/^Could not sync/)).toBeOnTheScreen();
});

describe('Sign out', () => {
  test('warns that signing in again needs a connection', async () => {
    await renderHome();

    await chooseMenuItem('Sign out');

    expect(
      screen.getByText(/Signing in again needs a connection/),
    ).toBeOnTheScreen();
  });

  test('takes one confirmation when everything is sent', async () => {
    await renderHome();
    await chooseMenuItem('Sign out');

    await pressButton('Sign out');

    expect(queryButton('Sign in')).toBeVisible();
  });

  test('keeps unsent work if the second confirmation is declined', async () => {
    await renderUnsentBatch();
    await chooseMenuItem('Sign out');

    await pressButton('Sign out');
    await pressButton('Stay signed in');

    expect(screen.getByText('3 pending')).toBeVisible();
  });

  test('erases unsent work after the second confirmation', async () => {
    await renderUnsentBatch();
    await chooseMenuItem('Sign out');

    await pressButton('Sign out');
    await pressButton('Erase and sign out');

    expect(
      screen.getByText('Connection needed for first sign-in'),
    ).toBeVisible();
  });
});
