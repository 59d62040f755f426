import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';
import { assertOmits, assertRefused } from './pageAssertions.js';
import {
  getBinIdentity,
  pullBinStatuses,
  pullBins,
  setUpLoad,
} from './scenarios.js';

const server = useTestServer();

async function setUpAcceptedLoad() {
  const load = await setUpLoad(server);
  const { office, farm, path } = load;
  await office.submit(`${path}/accept`);
  return {
    ...load,
    returnAllBins: (farmId = farm.id) =>
      office.submit(`${path}/return`, { farmId, selection: 'all' }),
    returnTickedBins: bins =>
      office.submit(`${path}/return`, {
        farmId: farm.id,
        selection: 'ticked',
        binIds: bins.map(bin => bin.id),
      }),
  };
}

test('offers to return the bins on acceptance, ticked by default', async () => {
  const { office, path } = await setUpLoad(server);

  assert.match(
    (await office.open(path)).html,
    /name="returnBins" checked> Return the emptied bins to this farm/,
  );
});

test('returns the bins on acceptance when ticked', async () => {
  const { office, farm, path } = await setUpLoad(server);

  await office.submit(`${path}/accept`, { returnBins: 'on' });

  assert.deepEqual(await pullBinStatuses(farm), ['registered', 'registered']);
});

test('leaves the bins out on acceptance when not ticked', async () => {
  const { farm } = await setUpAcceptedLoad();

  assert.deepEqual(await pullBinStatuses(farm), ['dispatched', 'dispatched']);
});

test('returns only the ticked bins', async () => {
  const { farm, bins, returnTickedBins } = await setUpAcceptedLoad();

  await returnTickedBins([bins[1]]);

  assert.deepEqual(await pullBinStatuses(farm), ['dispatched', 'registered']);
});

test('lists an accepted batch with the number of bins still out', async () => {
  const { office, batch, bins, returnTickedBins } = await setUpAcceptedLoad();
  await returnTickedBins([bins[0]]);

  const page = await office.open('/intake?tab=bins-out');

  assert.match(
    page.text,
    new RegExp(`${batch.fruitDispatchNumber}.*2 bins 1 still out`),
  );
});

test('stops listing a batch once all its bins are back', async () => {
  const { office, batch, returnAllBins } = await setUpAcceptedLoad();

  await returnAllBins();

  assertOmits(
    await office.open('/intake?tab=bins-out'),
    batch.fruitDispatchNumber,
  );
});

test('asks for a bin when none is ticked', async () => {
  const { returnTickedBins } = await setUpAcceptedLoad();

  assertRefused(await returnTickedBins([]), 422, 'Tick at least one bin');
});

test('a stale page cannot return a bin from its next load', async () => {
  const { farm, bins, returnTickedBins } = await setUpAcceptedLoad();
  await returnTickedBins([bins[0]]);
  await farm.submitBins([bins[0]]);

  const page = await returnTickedBins(bins);

  assertRefused(page, 409, 'already been returned');
  assert.deepEqual(await pullBinStatuses(farm), ['dispatched', 'dispatched']);
});

test('refuses to return the bins of an undecided batch', async () => {
  const { office, farm, path } = await setUpLoad(server);

  const page = await office.submit(`${path}/return`, {
    farmId: farm.id,
    selection: 'all',
  });

  assertRefused(page, 409, 'Only the bins of an accepted batch');
});

test('another farm receives registered bins with the same code and tags', async () => {
  const { bins, returnAllBins } = await setUpAcceptedLoad();
  const otherFarm = await createTestFarm(server);

  await returnAllBins(otherFarm.id);

  assert.deepEqual(
    (await pullBins(otherFarm)).map(getBinIdentity),
    bins.map(getBinIdentity),
  );
  assert.deepEqual(await pullBinStatuses(otherFarm), [
    'registered',
    'registered',
  ]);
});

test("a return to another farm retires the first farm's records", async () => {
  const { farm, returnAllBins } = await setUpAcceptedLoad();

  await returnAllBins((await createTestFarm(server)).id);

  assert.deepEqual(await pullBinStatuses(farm), ['deleted', 'deleted']);
});

test("another farm receives none of the first farm's history", async () => {
  const { farm, batch, bins, returnAllBins } = await setUpAcceptedLoad();
  const otherFarm = await createTestFarm(server);

  await returnAllBins(otherFarm.id);

  const { id: authorId, displayName } = farm.grower.user;
  const privateValues = [farm.id, batch.id, bins[0].id, authorId, displayName];
  assert.doesNotMatch(
    JSON.stringify(await otherFarm.grower.pull()),
    new RegExp(privateValues.join('|')),
  );
});

test('refuses to return bins to an unknown farm', async () => {
  const { returnAllBins } = await setUpAcceptedLoad();

  assertRefused(
    await returnAllBins(randomUUID()),
    422,
    'Choose a farm that is active.',
  );
});
