import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertFields } from '../support/assertions.js';
import { addBin, createBatch, deleteBin } from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';

const server = useTestServer();

test('returns a usable cursor for an empty farm', async () => {
  const farm = await createTestFarm(server);
  const { nextCursor } = await farm.grower.pull();
  const bins = await farm.registerBins(1);

  assertFields(await farm.grower.pull(nextCursor), { bins });
});

test('returns nothing and keeps the cursor when nothing has changed', async () => {
  const farm = await createTestFarm(server);
  await farm.registerBins(1);
  const { nextCursor } = await farm.grower.pull();

  assertFields(await farm.grower.pull(nextCursor), {
    bins: [],
    batches: [],
    nextCursor,
    hasMore: false,
    remainingCount: 0,
  });
});

test('includes a deletion dated years before the cursor', async () => {
  const farm = await createTestFarm(server);
  const [bin] = await farm.registerBins(1);
  const { nextCursor } = await farm.grower.pull();
  await farm.grower.push([
    deleteBin(bin.id, { updatedAt: '2020-01-01T00:00:00.000Z' }),
  ]);

  const { bins } = await farm.grower.pull(nextCursor);

  assertFields(bins[0], { id: bin.id, deleted: true });
});

test('includes the draft that a moved bin has left', async () => {
  const farm = await createTestFarm(server);
  const [bin] = await farm.registerBins(1);
  const [sourceId, targetId] = [randomUUID(), randomUUID()];
  await farm.grower.push([
    createBatch(sourceId),
    createBatch(targetId),
    addBin(bin.id, sourceId),
  ]);
  const { nextCursor } = await farm.grower.pull();
  await farm.grower.push([addBin(bin.id, targetId)]);

  const { batches } = await farm.grower.pull(nextCursor);

  assert.deepEqual(batches.find(batch => batch.id === sourceId).binIds, []);
});

test('accepts a cursor whose colons are not percent-encoded', async () => {
  const { grower } = await createTestFarm(server);

  await grower.get('/sync/changes?since=2026-07-14T10:00:00.000Z').expect(200);
});

test('compresses a page', async () => {
  const farm = await createTestFarm(server);
  await farm.registerBins(10);

  await farm.grower
    .get('/sync/changes')
    .set('Accept-Encoding', 'gzip')
    .expect('Content-Encoding', 'gzip');
});

test('makes a page uncacheable', async () => {
  const { grower } = await createTestFarm(server);

  const { headers } = await grower.get('/sync/changes');

  assertFields(headers, { 'cache-control': 'no-store', etag: undefined });
});
