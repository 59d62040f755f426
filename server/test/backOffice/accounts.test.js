import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/testDevice.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';
import { GENERATED_PASSWORD, createUniqueName } from './officeClient.js';
import { assertOmits, assertRefused, assertShows } from './pageAssertions.js';
import { setUpFarm } from './scenarios.js';

const server = useTestServer();

function addAccount(office, farm, fields) {
  return office.submit('/accounts/new', {
    displayName: 'Ioana Marin',
    username: createUniqueName('ioana'),
    role: 'harvester',
    farmId: farm.id,
    ...fields,
  });
}

test('creates an account whose generated password opens the app', async () => {
  const { office, farm } = await setUpFarm(server);
  const { html } = await addAccount(office, farm, { username: 'Ioana.Marin' });
  const [password] = GENERATED_PASSWORD.exec(html);

  const { body } = await postLogin(server, {
    username: 'ioana.marin',
    password,
  });

  assert.deepEqual([body.user.farmId, body.user.role], [farm.id, 'harvester']);
});

test('keeps the page with the password out of caches', async () => {
  const { office, farm } = await setUpFarm(server);

  const page = await addAccount(office, farm);

  assert.equal(page.headers['cache-control'], 'no-store');
});

test('stores a generated password in neither the session nor the audit trail', async () => {
  const { office, farm } = await setUpFarm(server);

  const [password] = GENERATED_PASSWORD.exec(
    (await addAccount(office, farm)).html,
  );

  const { rows } = await server.pool.query(
    'SELECT sess::text FROM staff_sessions UNION SELECT audit_entries::text FROM audit_entries',
  );
  assert.ok(!JSON.stringify(rows).includes(password));
});

test('refuses a username that is taken, in any case', async () => {
  const { office, farm } = await setUpFarm(server);

  const page = await addAccount(office, farm, {
    username: farm.grower.username.toUpperCase(),
  });

  assertRefused(page, 422, 'Another account has this username.');
});

test('refuses an account on a deactivated farm', async () => {
  const { office, farm } = await setUpFarm(server);
  await office.submit(`/farms/${farm.id}/deactivate`);

  const page = await addAccount(office, farm);

  assertRefused(page, 422, 'Choose a farm that is active.');
});

test('edits the name and role', async () => {
  const { office, farm } = await setUpFarm(server);
  const fields = { displayName: 'Marek Nowak', role: 'logistics' };

  await office.editRecord(`/accounts/${farm.harvester.user.id}`, fields);

  const { body } = await postLogin(server, farm.harvester);
  assert.deepEqual(body.user, { ...farm.harvester.user, ...fields });
});

test('ignores a posted username and farm', async () => {
  const { office, farm } = await setUpFarm(server);
  const otherFarm = await createTestFarm(server);
  const { user } = farm.harvester;

  await office.editRecord(`/accounts/${user.id}`, {
    ...user,
    username: 'renamed',
    farmId: otherFarm.id,
  });

  const { body } = await postLogin(server, farm.harvester);
  assert.deepEqual(body.user, user);
});

for (const action of ['deactivate', 'reset-password']) {
  test(`${action} ends the account's sessions`, async () => {
    const { office, farm } = await setUpFarm(server);

    await office.submit(`/accounts/${farm.grower.user.id}/${action}`);

    await farm.grower.get('/sync/reference').expect(401);
  });
}

test('lists only the accounts of the chosen farm', async () => {
  const { office, farm } = await setUpFarm(server);
  const otherFarm = await createTestFarm(server);

  const page = await office.open('/accounts', { farmId: farm.id, q: 'helen' });

  assertShows(page, farm.grower.username);
  assertOmits(page, otherFarm.grower.username);
});
