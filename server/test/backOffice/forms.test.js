import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/testDevice.js';
import { useTestServer } from '../support/testServer.js';
import { GENERATED_PASSWORD, signInStaff } from './officeClient.js';
import { assertOmits, assertRefused, assertShows } from './pageAssertions.js';
import { setUpFarm, setUpLoad } from './scenarios.js';

const server = useTestServer();

async function resetPasswordTwice() {
  const { office, farm } = await setUpFarm(server);
  const tokens = await office.getFormTokens();
  const path = `/accounts/${farm.grower.user.id}/reset-password`;
  const firstPage = await office.post(path, tokens);
  const secondPage = await office.post(path, tokens);
  return { username: farm.grower.username, firstPage, secondPage };
}

test('a refused form keeps what was typed', async () => {
  const office = await signInStaff(server);

  const page = await office.submit('/farms/new', {
    name: 'Orleton Court',
    growerCode: '',
  });

  assert.match(page.html, /value="Orleton Court"/);
});

test('a refused form names and marks the field', async () => {
  const office = await signInStaff(server);

  const page = await office.submit('/farms/new', {
    name: 'W'.repeat(81),
    growerCode: 'GR-1',
  });

  assertRefused(page, 422, 'The farm name can have up to 80 characters.');
  assert.match(page.html, /name="name"\s+aria-invalid="true"/);
});

test('a reloaded form does not show a password again', async () => {
  const { secondPage } = await resetPasswordTwice();

  assertShows(secondPage, 'That form has already been saved');
  assert.doesNotMatch(secondPage.html, GENERATED_PASSWORD);
});

test('a reloaded reset leaves the first password working', async () => {
  const { username, firstPage } = await resetPasswordTwice();

  const [password] = GENERATED_PASSWORD.exec(firstPage.html);

  await postLogin(server, { username, password }).expect(200);
});

test('a double-clicked form acts once and shows no error', async () => {
  const { office, path } = await setUpLoad(server);
  const tokens = await office.getFormTokens();

  const pages = await Promise.all([
    office.post(`${path}/accept`, tokens),
    office.post(`${path}/accept`, tokens),
  ]);

  const { rowCount } = await server.pool.query(
    'SELECT FROM audit_entries WHERE staff_id = $1',
    [office.account.id],
  );
  assert.equal(rowCount, 1);
  assert.deepEqual(
    pages.map(page => page.status),
    [200, 200],
  );
});

test('a notice is shown once', async () => {
  const { office, farm } = await setUpFarm(server);
  const firstPage = await office.submit(`/farms/${farm.id}/deactivate`);

  const secondPage = await office.open(`/farms/${farm.id}`);

  assertShows(firstPage, 'Deactivated farm');
  assertOmits(secondPage, 'Deactivated farm');
});

test('markup in a name is shown as text', async () => {
  const office = await signInStaff(server);

  const page = await office.submit('/farms/new', {
    name: '<b>Fen & Co</b>',
    growerCode: 'GR-2',
  });

  assert.equal(page.title, '&lt;b&gt;Fen &amp; Co&lt;/b&gt;');
});

test('the audit trail shows who changed what and when', async () => {
  const { office, farm } = await setUpFarm(server);

  await office.editRecord(`/farms/${farm.id}`, {
    name: 'Hollin Green',
    growerCode: farm.growerCode,
  });

  assert.match(
    (await office.open('/audit')).text,
    new RegExp(
      `\\d\\d:\\d\\d Priya Nair Updated farm Hollin Green Name: ${farm.name} → Hollin Green View`,
    ),
  );
});

test('the audit trail omits a refused change', async () => {
  const { office, farm } = await setUpFarm(server);

  await office.submit('/farms/new', {
    name: 'Duplicate Farm',
    growerCode: farm.growerCode,
  });

  assertOmits(await office.open('/audit'), 'Duplicate Farm');
});
