import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFields, assertMatchesSchema } from '../support/assertions.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function getReferenceVersion({ grower }) {
  return (await grower.pull()).referenceVersion;
}

test('returns the farm and the user', async () => {
  const { id, name, growerCode, harvester } = await createTestFarm(server);

  const { body } = await harvester.get('/sync/reference').expect(200);

  assertMatchesSchema('Reference', body);
  assertFields(body, { farm: { id, name, growerCode }, user: harvester.user });
});

test('includes inactive bin types', async () => {
  const { binType, grower } = await createTestFarm(server);
  await server.pool.query('UPDATE bin_types SET active = false');

  const { body } = await grower.get('/sync/reference');

  assert.deepEqual(
    body.binTypes.find(({ id }) => id === binType.id),
    { ...binType, active: false },
  );
});

test('keeps referenceVersion when only bins change', async () => {
  const farm = await createTestFarm(server);
  const initialVersion = await getReferenceVersion(farm);

  await farm.registerBins(1);

  assert.equal(await getReferenceVersion(farm), initialVersion);
});

for (const statement of [
  'UPDATE bin_types SET capacity_kg = 312.5',
  "UPDATE farms SET name = 'Renamed'",
  "UPDATE accounts SET display_name = 'Renamed'",
]) {
  test(`changes referenceVersion on ${statement}`, async () => {
    const farm = await createTestFarm(server);
    const initialVersion = await getReferenceVersion(farm);

    await server.pool.query(statement);

    assert.notEqual(await getReferenceVersion(farm), initialVersion);
  });
}
