import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createSignInLimiter } from '../../src/auth/signInLimiter.js';
import { postLogin } from '../support/testDevice.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer({ TRUSTED_PROXY_COUNT: '1' });

function postLoginFrom(ipAddress, credentials) {
  return postLogin(server, credentials).set('X-Forwarded-For', ipAddress);
}

async function sendParallelGuesses(
  { username },
  count,
  getIpAddress = () => '192.0.2.1',
) {
  const responses = await Promise.all(
    Array.from({ length: count }, (value, index) =>
      postLoginFrom(getIpAddress(index), {
        username,
        password: `guess-${index}`,
      }),
    ),
  );
  return responses.filter(response => response.status !== 429).length;
}

test('checks only 10 of many parallel guesses from one address', async () => {
  const { grower } = await createTestFarm(server);

  const checkedCount = await sendParallelGuesses(grower, 25);

  assert.equal(checkedCount, 10);
});

test('checks only 50 guesses for one username across addresses', async () => {
  const { grower } = await createTestFarm(server);

  const checkedCount = await sendParallelGuesses(
    grower,
    55,
    index => `198.51.100.${index}`,
  );

  assert.equal(checkedCount, 50);
});

test('refuses the correct password while blocked and sets Retry-After', async () => {
  const { grower } = await createTestFarm(server);
  await sendParallelGuesses({ username: grower.username.toUpperCase() }, 10);

  await postLoginFrom('192.0.2.1', grower)
    .expect(429)
    .expect('Retry-After', /^\d+$/);
});

test('lets a colleague sign in from the address of a blocked user', async () => {
  const { grower, harvester } = await createTestFarm(server);
  await sendParallelGuesses(harvester, 15);

  await postLoginFrom('192.0.2.1', grower).expect(200);
});

test('lets a blocked user sign in from another address', async () => {
  const { grower } = await createTestFarm(server);
  await sendParallelGuesses(grower, 55);

  await postLoginFrom('192.0.2.2', grower).expect(200);
});

test('does not count a successful sign-in', async () => {
  const { grower } = await createTestFarm(server);
  await sendParallelGuesses(grower, 9);
  await postLoginFrom('192.0.2.1', grower);

  await postLoginFrom('192.0.2.1', grower).expect(200);
});

test('blocks an address after 300 failures across usernames', async () => {
  const { limitAttempt } = createSignInLimiter(server.pool, 'test');
  const failAttempt = username =>
    limitAttempt({ username, ipAddress: '203.0.113.1' }, async () => null);
  await Promise.all(
    Array.from({ length: 300 }, () => failAttempt(randomUUID())),
  );

  await assert.rejects(failAttempt('helen'), { reason: 'too_many_attempts' });
});
