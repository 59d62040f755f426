import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { createBatch } from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

async function createFarmWithTwoPages() {
  const farm = await createTestFarm(server);
  for (const binCount of [500, 499, 3, 2]) {
    await farm.registerBins(binCount);
  }
  await farm.grower.push([createBatch(randomUUID())]);
  return farm;
}

function registerBinsWithLongNotes(farm, binCount) {
  const notes = 'n'.repeat(200);
  return farm.grower.push(
    Array.from({ length: binCount }, () => farm.createRegistration({ notes })),
  );
}

test('extends a page to the end of a transaction and counts the rest', async () => {
  const { grower } = await createFarmWithTwoPages();

  const page = await grower.pull();

  assert.equal(page.bins.length, 1002);
  assertFields(page, { batches: [], hasMore: true, remainingCount: 3 });
});

test('continues with bins and batches from the cursor', async () => {
  const { grower } = await createFarmWithTwoPages();
  const { nextCursor } = await grower.pull();

  const { bins, batches, hasMore } = await grower.pull(nextCursor);

  assert.deepEqual([bins.length, batches.length, hasMore], [2, 1, false]);
});

test('ends a page early when its bins are large', async () => {
  const farm = await createTestFarm(server);
  await registerBinsWithLongNotes(farm, 250);
  await registerBinsWithLongNotes(farm, 200);

  const { bins, remainingCount } = await farm.grower.pull();

  assert.deepEqual([bins.length, remainingCount], [250, 200]);
});

test('ends a page early when its batches list many bins', async () => {
  const { id, grower } = await createTestFarm(server);
  for (const length of [50, 10]) {
    await grower.push(Array.from({ length }, () => createBatch(randomUUID())));
  }
  await server.pool.query(
    'UPDATE batches SET bin_ids = $2 WHERE farm_id = $1',
    [id, Array.from({ length: 60 }, () => randomUUID())],
  );

  const { batches, remainingCount } = await grower.pull();

  assert.deepEqual([batches.length, remainingCount], [50, 10]);
});

test('returns a transaction whole when it exceeds the page size', async () => {
  const farm = await createTestFarm(server);
  await registerBinsWithLongNotes(farm, 500);

  const { bins } = await farm.grower.pull();

  assert.equal(bins.length, 500);
});
