import assert from 'node:assert/strict';
import { test } from 'node:test';
import { deactivateRecord } from '../../src/backOffice/records/recordService.js';
import { STAFF_RECORD_TYPE } from '../../src/backOffice/staff/staffService.js';
import { useTestServer } from '../support/testServer.js';
import {
  GENERATED_PASSWORD,
  createOfficeClient,
  createTestStaff,
  signInStaff,
} from './officeClient.js';
import { assertRefused, assertShows } from './pageAssertions.js';

const NEW_PASSWORD = 'weighbridge at dawn';

const server = useTestServer();

async function signInColleagues() {
  return {
    office: await signInStaff(server),
    colleague: await signInStaff(server, 'Sam Okafor'),
  };
}

function changePassword(office, fields) {
  return office.submit('/password', {
    currentPassword: office.account.password,
    newPassword: NEW_PASSWORD,
    repeatedPassword: NEW_PASSWORD,
    ...fields,
  });
}

test('adds a colleague who can sign in', async () => {
  const office = await signInStaff(server);
  const { html } = await office.submit('/staff/new', {
    displayName: 'Sam Okafor',
    username: 'sam.okafor',
  });
  const [password] = GENERATED_PASSWORD.exec(html);

  const page = await createOfficeClient(server).submit('/sign-in', {
    username: 'sam.okafor',
    password,
  });

  assert.equal(page.title, 'Intake');
});

for (const action of ['deactivate', 'reset-password']) {
  test(`${action} ends a colleague's session`, async () => {
    const { office, colleague } = await signInColleagues();

    await office.submit(`/staff/${colleague.account.id}/${action}`);

    assert.equal((await colleague.open('/intake')).title, 'Sign in');
  });

  test(`${action} stops a colleague's password from working`, async () => {
    const { office, colleague } = await signInColleagues();

    await office.submit(`/staff/${colleague.account.id}/${action}`);

    assert.equal(
      (await colleague.submit('/sign-in', colleague.account)).status,
      401,
    );
  });
}

test('reactivating a colleague does not restore their old session', async () => {
  const { office, colleague } = await signInColleagues();
  await office.submit(`/staff/${colleague.account.id}/deactivate`);

  await office.submit(`/staff/${colleague.account.id}/reactivate`);

  assert.equal((await colleague.open('/intake')).title, 'Sign in');
});

test('refuses to deactivate the signed-in account', async () => {
  const { office } = await signInColleagues();

  const page = await office.submit(`/staff/${office.account.id}/deactivate`);

  assertRefused(page, 409, 'Ask a colleague');
});

test('refuses to reset the password of the signed-in account', async () => {
  const office = await signInStaff(server);

  const page = await office.submit(
    `/staff/${office.account.id}/reset-password`,
  );

  assertRefused(page, 409, 'Use Change password');
});

test('keeps one account when the last two deactivate each other at once', async () => {
  const { pool } = server;
  await pool.query('UPDATE staff_accounts SET active = false');
  const first = await createTestStaff(server);
  const second = await createTestStaff(server);

  await Promise.allSettled([
    deactivateRecord({ pool, actor: first }, STAFF_RECORD_TYPE, second.id),
    deactivateRecord({ pool, actor: second }, STAFF_RECORD_TYPE, first.id),
  ]);

  const { rowCount } = await pool.query(
    'SELECT FROM staff_accounts WHERE active',
  );
  assert.equal(rowCount, 1);
});

test('signs in with a changed password', async () => {
  const office = await signInStaff(server);
  await changePassword(office);

  const page = await createOfficeClient(server).submit('/sign-in', {
    ...office.account,
    password: NEW_PASSWORD,
  });

  assert.equal(page.title, 'Intake');
});

test('keeps the session that changed the password', async () => {
  const page = await changePassword(await signInStaff(server));

  assertShows(page, 'Your password has been changed.');
});

test('ends other sessions when the password changes', async () => {
  const office = await signInStaff(server);
  const otherClient = createOfficeClient(server);
  await otherClient.submit('/sign-in', office.account);

  await changePassword(office);

  assert.equal((await otherClient.open('/intake')).title, 'Sign in');
});

for (const [fields, expectedMessage] of [
  [{ currentPassword: 'mistyped' }, 'That is not your current password.'],
  [{ newPassword: 'short' }, 'The new password needs at least 12 characters.'],
  [{ repeatedPassword: 'mistyped' }, 'The two new passwords are not the same.'],
]) {
  test(`refuses a password change with a bad ${Object.keys(fields)}`, async () => {
    const page = await changePassword(await signInStaff(server), fields);

    assertRefused(page, 422, expectedMessage);
  });
}
