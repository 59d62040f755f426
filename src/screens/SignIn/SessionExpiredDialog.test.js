import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../../../test/support/renderApp';
import {
  chooseMenuItem,
  renderHome,
  renderScanning,
} from '../../../test/support/screenFlows';
import { FARM } from '../../../test/support/testServer';

const expireSession = async ({ api, app }) => {
  api.expireTokens();
  await app.triggerSync();
};

const renderDialogWithPendingBatch = async () => {
  const scenario = await renderHome();
  await pressButton('New batch');
  await pressButton('Go back');
  await expireSession(scenario);
  return scenario;
};

const submitPassword = async password => {
  await typeText('Password', password);
  await pressButton('Sign in and sync');
};

test('the password resumes the queue', async () => {
  await renderDialogWithPendingBatch();

  await submitPassword(FARM.grower.password);

  expect(screen.getByText('All synced')).toBeVisible();
});

test('a wrong password is reported in the dialog', async () => {
  await renderDialogWithPendingBatch();

  await submitPassword('incorrect');

  expect(screen.getByText(/^Wrong password/)).toBeOnTheScreen();
});

test('Keep working offline keeps the queue', async () => {
  await renderDialogWithPendingBatch();

  await pressButton('Keep working offline');

  expect(screen.getByText('1 pending')).toBeVisible();
});

test('Sync now asks again', async () => {
  await renderDialogWithPendingBatch();
  await pressButton('Keep working offline');

  await chooseMenuItem('Sync now');

  expect(screen.getByText('Session expired')).toBeOnTheScreen();
});

test('a returning connection asks again', async () => {
  const { app } = await renderDialogWithPendingBatch();
  await pressButton('Keep working offline');

  await app.triggerSync();

  expect(screen.getByText('Session expired')).toBeOnTheScreen();
});

test('does not interrupt scanning', async () => {
  const scenario = await renderScanning();

  await expireSession(scenario);

  expect(screen.getByText('Ready for the next bin')).toBeVisible();
});

test('opens on Home once scanning has ended', async () => {
  await expireSession(await renderScanning());

  await pressButton('Done');
  await pressButton('Go back');

  expect(screen.getByText('Session expired')).toBeOnTheScreen();
});
