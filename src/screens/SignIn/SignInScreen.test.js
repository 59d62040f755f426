import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../../../test/support/renderApp';
import { renderHome } from '../../../test/support/screenFlows';
import { FARM } from '../../../test/support/testServer';

const renderSignIn = () => renderHome({ account: null });

const submitCredentials = async ({ username, password }) => {
  await typeText('Username', username);
  await typeText('Password', password);
  await pressButton('Sign in');
};

test("opens Home with the account's farm", async () => {
  await renderSignIn();

  await submitCredentials(FARM.grower);

  expect(screen.getByText(FARM.name)).toBeVisible();
});

test('names an empty field', async () => {
  await renderSignIn();

  await submitCredentials({ ...FARM.grower, username: ' ' });

  expect(screen.getByText('Enter your username')).toBeVisible();
});

test.each([
  [{ kind: 'http', status: 401 }, /^Wrong username or password/],
  [{ kind: 'http', status: 403 }, /^This account is disabled/],
  [{ kind: 'http', status: 429 }, /^Too many attempts/],
  [{ kind: 'timeout' }, /^The processor could not be reached/],
])('explains the failure %j', async (failure, expectedMessage) => {
  const { api } = await renderSignIn();
  api.setFailure(failure);

  await submitCredentials(FARM.grower);

  expect(screen.getByText(expectedMessage)).toBeVisible();
});

test('keeps the typed username through a loss of signal', async () => {
  const { app } = await renderSignIn();
  await typeText('Username', 'helen');

  await app.setConnected(false);
  await app.setConnected(true);

  expect(screen.getByLabelText('Username')).toHaveDisplayValue('helen');
});

test('remembers the chosen language after a restart', async () => {
  const { app, device } = await renderSignIn();
  await pressButton('Language');
  await pressControl('radio', 'Polski');
  await app.close();

  await renderApp(device);

  expect(screen.getByRole('button', { name: 'Zaloguj się' })).toBeVisible();
});
