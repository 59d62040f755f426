import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/testDevice.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';
import {
  createOfficeClient,
  createTestStaff,
  signInStaff,
} from './officeClient.js';
import { assertRefused } from './pageAssertions.js';

const server = useTestServer();

test('sends a signed-out visitor to sign in', async () => {
  const page = await createOfficeClient(server).open('/farms');

  assert.equal(page.title, 'Sign in');
});

test('opens the requested page after sign-in', async () => {
  const account = await createTestStaff(server);

  const page = await createOfficeClient(server).submit(
    '/sign-in?next=/office/farms',
    account,
  );

  assert.equal(page.title, 'Farms');
});

test('ignores a destination outside the back office', async () => {
  const account = await createTestStaff(server);

  const page = await createOfficeClient(server).submit(
    '/sign-in?next=/health',
    account,
  );

  assert.equal(page.title, 'Intake');
});

test('accepts the username in any case', async () => {
  const { username, password } = await createTestStaff(server);

  const page = await createOfficeClient(server).submit('/sign-in', {
    username: ` ${username.toUpperCase()} `,
    password,
  });

  assert.equal(page.title, 'Intake');
});

test('refuses a wrong password without echoing it', async () => {
  const { username } = await createTestStaff(server);

  const page = await createOfficeClient(server).submit('/sign-in', {
    username,
    password: 'mistyped',
  });

  assertRefused(page, 401, 'The username or password is not right.');
  assert.doesNotMatch(page.html, /mistyped/);
});

test('refuses a farm login', async () => {
  const { username, password } = (await createTestFarm(server)).grower;

  const page = await createOfficeClient(server).submit('/sign-in', {
    username,
    password,
  });

  assert.equal(page.status, 401);
});

test('does not let a staff login into the app', async () => {
  const response = await postLogin(server, await createTestStaff(server));

  assert.equal(response.status, 401);
});

test('blocks sign-in after ten wrong passwords', async () => {
  const account = await createTestStaff(server);
  const client = createOfficeClient(server);
  for (let attemptCount = 0; attemptCount < 10; attemptCount += 1) {
    await client.submit('/sign-in', { ...account, password: 'mistyped' });
  }

  const page = await client.submit('/sign-in', account);

  assertRefused(page, 429, 'Too many wrong passwords.');
});

test('keeps the session cookie from scripts and plain HTTP', async () => {
  const page = await createOfficeClient(server).open('/sign-in');

  assert.match(
    page.headers['set-cookie'][0],
    /Path=\/office;.*HttpOnly; Secure; SameSite=Lax/,
  );
});

test('issues a new session ID at sign-in', async () => {
  const getSessionId = page => page.headers['set-cookie'][0].split(';')[0];
  const client = createOfficeClient(server);
  const signInPage = await client.open('/sign-in');

  const intakePage = await client.submit(
    '/sign-in',
    await createTestStaff(server),
  );

  assert.notEqual(getSessionId(intakePage), getSessionId(signInPage));
});

test('ends a session that has expired in PostgreSQL', async () => {
  const office = await signInStaff(server);

  await server.pool.query(`UPDATE staff_sessions SET expire = 'epoch'`);

  assert.equal((await office.open('/intake')).title, 'Sign in');
});

test('ends the session at sign-out', async () => {
  const office = await signInStaff(server);

  await office.submit('/sign-out');

  assert.equal((await office.open('/intake')).title, 'Sign in');
});

test('refuses a form without the CSRF token', async () => {
  const office = await signInStaff(server);

  const page = await office.submit('/farms/new', {
    name: 'Orleton Court',
    growerCode: 'GR-1',
    csrfToken: '',
  });

  assertRefused(page, 403, 'This page has expired');
});

test('offers the form again when the sign-in page has expired', async () => {
  const page = await createOfficeClient(server).post(
    '/sign-in',
    await createTestStaff(server),
  );

  assertRefused(page, 403, 'Enter your password again.');
});

test('allows only its own scripts and styles', async () => {
  const page = await createOfficeClient(server).open('/sign-in');

  assert.match(
    page.headers['content-security-policy'],
    /^default-src 'none';script-src 'self';style-src 'self';/,
  );
});

test('logs neither the password nor the cookie', async () => {
  const { account } = await signInStaff(server);

  assert.doesNotMatch(
    server.logLines.join(''),
    new RegExp(`${account.password}|cassis\\.office`),
  );
});
