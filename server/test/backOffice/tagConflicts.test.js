import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import * as operations from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';
import { readOriginalValues } from './officeClient.js';
import { assertRefused, assertShows } from './pageAssertions.js';
import {
  getBinIdentity,
  pullBinStatuses,
  pullBins,
  setUpFarm,
} from './scenarios.js';

const server = useTestServer();

// Opens a conflict's page and returns a function that submits its form.
async function openConflict(office, farm, conflictId) {
  const path = `/tag-conflicts/${farm.id}/${conflictId}`;
  const originalValues = readOriginalValues((await office.open(path)).html);
  return (action, binId) =>
    office.submit(`${path}/${action}`, { ...originalValues, binId });
}

// `farm` scans tag A of `binCount` bins that `holdingFarm` has registered.
async function setUpConflict(binCount = 1) {
  const { office, farm } = await setUpFarm(server);
  const holdingFarm = await createTestFarm(server);
  const [bin, secondBin] = await holdingFarm.registerBins(binCount);
  const registration = farm.createRegistration({
    tagA: bin.tagA,
    tagB: secondBin?.tagA ?? operations.createTagId(),
  });
  await farm.harvester.push([registration]);
  const submitAction = await openConflict(office, farm, registration.id);
  return {
    office,
    farm,
    holdingFarm,
    bin,
    resolveConflict: (action, binId = bin.id) => submitAction(action, binId),
    retryRegistration: async () =>
      (await farm.harvester.push([{ ...registration, id: randomUUID() }]))[0],
    countListedConflicts: async () =>
      (await office.open('/tag-conflicts')).text.split(bin.tagA).length - 1,
  };
}

test('shows who scanned which tag and which bin holds it', async () => {
  const { office, farm, holdingFarm, bin } = await setUpConflict();

  const page = await office.open('/tag-conflicts');

  assert.match(
    page.text,
    new RegExp(
      `Tom Bevan ${farm.name} ${bin.tagA} \\w+ ${bin.code} ${holdingFarm.name}`,
    ),
  );
});

test('moves the bin to the farm that scanned it', async () => {
  const { farm, holdingFarm, bin, resolveConflict } = await setUpConflict();

  await resolveConflict('move');

  assert.deepEqual((await pullBins(farm)).map(getBinIdentity), [
    getBinIdentity(bin),
  ]);
  assert.deepEqual(await pullBinStatuses(holdingFarm), ['deleted']);
});

test('retiring the bin lets the registration succeed', async () => {
  const { resolveConflict, retryRegistration } = await setUpConflict();

  await resolveConflict('retire');

  assert.equal((await retryRegistration()).status, 'ok');
});

test('dismissing changes no bin', async () => {
  const { holdingFarm, bin, resolveConflict } = await setUpConflict();

  await resolveConflict('dismiss');

  assert.deepEqual(await pullBins(holdingFarm), [bin]);
});

for (const action of ['move', 'retire', 'dismiss']) {
  test(`${action} closes the conflict`, async () => {
    const { resolveConflict, countListedConflicts } = await setUpConflict();

    await resolveConflict(action);

    assert.equal(await countListedConflicts(), 0);
  });
}

test('stays open while a second bin holds the other tag', async () => {
  const { resolveConflict, countListedConflicts } = await setUpConflict(2);

  await resolveConflict('retire');

  assert.equal(await countListedConflicts(), 1);
});

test('lists a retried registration once', async () => {
  const { retryRegistration, countListedConflicts } = await setUpConflict();

  await retryRegistration();

  assert.equal(await countListedConflicts(), 1);
});

test('closes by itself when a retry succeeds', async () => {
  const { holdingFarm, bin, retryRegistration, countListedConflicts } =
    await setUpConflict();
  await holdingFarm.grower.push([operations.deleteBin(bin.id)]);

  await retryRegistration();

  assert.equal(await countListedConflicts(), 0);
});

test('refuses to act on a conflict that a colleague has closed', async () => {
  const { resolveConflict } = await setUpConflict();
  await resolveConflict('dismiss');

  assertRefused(
    await resolveConflict('retire'),
    409,
    'Priya Nair dismissed this conflict.',
  );
});

test('refuses to retire a bin that holds neither tag', async () => {
  const { holdingFarm, resolveConflict } = await setUpConflict();
  const [unrelatedBin] = await holdingFarm.registerBins(1);

  assertRefused(
    await resolveConflict('retire', unrelatedBin.id),
    409,
    'Nothing was saved.',
  );
});

test('refuses to move a bin to the farm that already has it', async () => {
  const { office, farm } = await setUpFarm(server);
  const [bin] = await farm.registerBins(1);
  const [{ id }] = await farm.harvester.push([
    farm.createRegistration({ tagB: bin.tagB }),
  ]);
  const submitAction = await openConflict(office, farm, id);

  const page = await submitAction('move', bin.id);

  assertRefused(page, 409, 'already belongs to this farm');
});

test('says how to keep the scan of a moved bin', async () => {
  const { bin, resolveConflict } = await setUpConflict();

  const page = await resolveConflict('move');

  assert.match(
    page.text,
    new RegExp(`Use ${bin.code} instead.*scan the bin into its batch again`),
  );
});

test('refuses to move a bin to a deactivated farm', async () => {
  const { office, farm, resolveConflict } = await setUpConflict();
  await office.submit(`/farms/${farm.id}/deactivate`);

  assertRefused(await resolveConflict('move'), 422, 'is deactivated');
});

for (const action of ['move', 'retire']) {
  test(`refuses to ${action} a bin that was submitted after the page was opened`, async () => {
    const { holdingFarm, bin, resolveConflict } = await setUpConflict();
    await holdingFarm.submitBins([bin]);

    assertRefused(
      await resolveConflict(action),
      409,
      `${bin.code} has changed`,
    );
  });
}

test("stays open while the scanning farm's own bin holds the other tag", async () => {
  const { office, farm } = await setUpFarm(server);
  const [bin, secondBin] = await farm.registerBins(2);
  const [{ id }] = await farm.harvester.push([
    farm.createRegistration({ tagA: bin.tagA, tagB: secondBin.tagA }),
  ]);
  const submitAction = await openConflict(office, farm, id);

  const page = await submitAction('retire', bin.id);

  assertShows(page, 'Tag conflict Open');
});
