import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { createTokenCodec } from '../../src/auth/tokens.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function signTokenWith(settings, { user }) {
  const { signToken } = createTokenCodec({ ...server.config, ...settings });
  const { token } = await signToken({ user, credentialVersion: 1 });
  return token;
}

function updateAccount({ user }, assignment) {
  return server.pool.query(`UPDATE accounts SET ${assignment} WHERE id = $1`, [
    user.id,
  ]);
}

for (const [method, path] of [
  ['get', '/sync/reference'],
  ['get', '/sync/changes'],
  ['post', '/sync/ops'],
]) {
  test(`requires a token for ${path}`, async () => {
    const { body } = await server.createAgent()[method](path).expect(401);

    assert.equal(body.reason, 'invalid_token');
  });
}

for (const [description, createToken] of Object.entries({
  'a malformed token': () => 'malformed',
  'an unsigned token': ({ token }) =>
    new UnsecuredJWT(decodeJwt(token)).encode(),
  'an expired token': device =>
    signTokenWith({ tokenLifetimeDays: -1 }, device),
  'a token signed with another secret': device =>
    signTokenWith({ tokenSecret: randomUUID() }, device),
})) {
  test(`refuses ${description}`, async () => {
    const { grower } = await createTestFarm(server);
    const token = await createToken(grower);

    await grower
      .get('/sync/changes')
      .auth(token, { type: 'bearer' })
      .expect(401);
  });
}

for (const assignment of [
  'active = false',
  "role = 'harvester'",
  "password_hash = 'replaced'",
]) {
  test(`revokes a token on ${assignment}`, async () => {
    const { grower } = await createTestFarm(server);

    await updateAccount(grower, assignment);

    await grower.get('/sync/changes').expect(401);
  });
}

test('keeps a token revoked when its account is enabled again', async () => {
  const { grower } = await createTestFarm(server);

  await updateAccount(grower, 'active = false');
  await updateAccount(grower, 'active = true');

  await grower.get('/sync/changes').expect(401);
});

test('keeps a token valid when the display name changes', async () => {
  const { grower } = await createTestFarm(server);

  await updateAccount(grower, "display_name = 'Helen Bevan'");

  await grower.get('/sync/changes').expect(200);
});

test('refuses the tokens of a disabled farm', async () => {
  const farm = await createTestFarm(server);

  await server.pool.query('UPDATE farms SET active = false WHERE id = $1', [
    farm.id,
  ]);

  await farm.grower.get('/sync/changes').expect(401);
});

test('does not let an account change farm', async () => {
  const { grower } = await createTestFarm(server);

  await assert.rejects(
    updateAccount(grower, 'farm_id = gen_random_uuid()'),
    /farm_id is immutable/,
  );
});
