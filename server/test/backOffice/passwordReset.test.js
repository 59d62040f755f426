import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/testDevice.js';
import { useTestServer } from '../support/testServer.js';
import {
  GENERATED_PASSWORD,
  createOfficeClient,
  createTestStaff,
  signInStaff,
} from './officeClient.js';
import { setUpFarm } from './scenarios.js';

const MAX_FAILURE_COUNT = 10;

const server = useTestServer();

const signInToApp = credentials => postLogin(server, credentials);
const signInToOffice = credentials =>
  createOfficeClient(server).submit('/sign-in', credentials);

async function blockSignIn(signIn, { username }) {
  for (let count = 0; count < MAX_FAILURE_COUNT; count += 1) {
    await signIn({ username, password: 'mistyped' });
  }
}

async function resetPassword(office, recordPath) {
  const { html } = await office.submit(`${recordPath}/reset-password`);
  return GENERATED_PASSWORD.exec(html)[0];
}

test('lifts the sign-in block of a farm account', async () => {
  const { office, farm } = await setUpFarm(server);
  const { username, user } = farm.grower;
  await blockSignIn(signInToApp, farm.grower);

  const password = await resetPassword(office, `/accounts/${user.id}`);

  await signInToApp({ username, password }).expect(200);
});

test('lifts the sign-in block of a staff account', async () => {
  const office = await signInStaff(server);
  const { id, username } = await createTestStaff(server);
  await blockSignIn(signInToOffice, { username });

  const password = await resetPassword(office, `/staff/${id}`);

  assert.equal((await signInToOffice({ username, password })).title, 'Intake');
});

test('leaves another account blocked', async () => {
  const { office, farm } = await setUpFarm(server);
  await blockSignIn(signInToApp, farm.harvester);

  await resetPassword(office, `/accounts/${farm.grower.user.id}`);

  await signInToApp(farm.harvester).expect(429);
});
