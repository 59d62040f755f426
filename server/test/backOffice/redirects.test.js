import assert from 'node:assert/strict';
import { test } from 'node:test';
import { useTestServer } from '../support/testServer.js';
import { signInStaff } from './officeClient.js';
import { assertOmits, assertShows } from './pageAssertions.js';
import { setUpLoad } from './scenarios.js';

const server = useTestServer();

async function postAfterSessionExpiry(office, path) {
  const tokens = await office.getFormTokens();
  await server.pool.query('DELETE FROM staff_sessions');
  return office.post(path, tokens);
}

test('says that a form sent after the session expired was not saved', async () => {
  const { office, path } = await setUpLoad(server);

  const page = await postAfterSessionExpiry(office, `${path}/accept`);

  assertShows(page, 'You were signed out. Nothing was saved.');
});

test('returns to the page of an unsaved form after sign-in', async () => {
  const { office, batch, path } = await setUpLoad(server);
  const { url } = await postAfterSessionExpiry(office, `${path}/accept`);

  const page = await office.submit(`/sign-in${url.search}`, office.account);

  assert.equal(page.title, batch.fruitDispatchNumber);
});

test('signs out of an expired session without a warning', async () => {
  const office = await signInStaff(server);

  const page = await postAfterSessionExpiry(office, '/sign-out');

  assertOmits(page, 'Nothing was saved');
});

for (const [action, getPagePath] of [
  ['reject', load => load.path],
  ['replace-tag', load => `/bins/${load.bins[0].code}`],
  ['deactivate', load => `/farms/${load.farm.id}`],
]) {
  test(`redirects a GET of the ${action} address to its page`, async () => {
    const load = await setUpLoad(server);

    const { url } = await load.office.open(`${getPagePath(load)}/${action}`);

    assert.equal(url.pathname, `/office${getPagePath(load)}`);
  });
}

for (const [path, expectedPath] of [
  ['/Office', '/office/'],
  ['/OFFICE/intake?q=FD', '/office/intake?q=FD'],
]) {
  test(`redirects ${path} to ${expectedPath}`, async () => {
    await server.createAgent().get(path).expect('Location', expectedPath);
  });
}
