import assert from 'node:assert/strict';
import { test } from 'node:test';
import { decodeJwt } from 'jose';
import { assertFields } from '../support/assertions.js';
import { postLogin } from '../support/testDevice.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('issues a token that carries the farm, the role and the expiry', async () => {
  const farm = await createTestFarm(server);

  const { body } = await postLogin(server, farm.logistics).expect(200);

  assertFields(body.user, { farmId: farm.id, displayName: 'Gareth Lloyd' });
  assertFields(decodeJwt(body.token), {
    farmId: farm.id,
    role: 'logistics',
    exp: Date.parse(body.expiresAt) / 1000,
  });
});

test('ignores the case and surrounding spaces of a username', async () => {
  const { grower } = await createTestFarm(server);

  await postLogin(server, {
    ...grower,
    username: `${grower.username.toUpperCase()} `,
  }).expect(200);
});

test('does not trim a password', async () => {
  const { grower } = await createTestFarm(server);

  await postLogin(server, {
    ...grower,
    password: `${grower.password} `,
  }).expect(401);
});

for (const [description, credentials] of Object.entries({
  'a wrong password': { password: 'incorrect' },
  'an unknown username': { username: 'unknown' },
  'a username that PostgreSQL cannot store': { username: 'a\u0000\ud800' },
})) {
  test(`refuses ${description} as invalid_credentials`, async () => {
    const { grower } = await createTestFarm(server);

    const { body } = await postLogin(server, {
      ...grower,
      ...credentials,
    }).expect(401);

    assert.equal(body.reason, 'invalid_credentials');
  });
}

for (const [subject, statement] of Object.entries({
  account: 'UPDATE accounts SET active = false WHERE farm_id = $1',
  farm: 'UPDATE farms SET active = false WHERE id = $1',
})) {
  test(`responds 403 when the ${subject} is disabled`, async () => {
    const farm = await createTestFarm(server);
    await server.pool.query(statement, [farm.id]);

    await postLogin(server, farm.grower).expect(403);
  });

  test(`does not reveal a disabled ${subject} to a wrong password`, async () => {
    const farm = await createTestFarm(server);
    await server.pool.query(statement, [farm.id]);

    await postLogin(server, { ...farm.grower, password: 'incorrect' }).expect(
      401,
    );
  });
}

test('names a missing credential', async () => {
  const { body } = await postLogin(server, { username: 'helen' }).expect(400);

  assert.match(body.message, /password/);
});
