import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as operations from '../support/operations.js';
import { useTestServer } from '../support/testServer.js';
import { signInStaff } from './officeClient.js';
import { assertOmits, assertRefused, assertShows } from './pageAssertions.js';
import {
  getSubmissionPath,
  setUpLoad,
  setUpResubmittedLoad,
} from './scenarios.js';

const server = useTestServer();

async function pullBatch(farm, since) {
  return (await farm.grower.pull(since)).batches[0];
}

test('an acceptance reaches a device that has already synced', async () => {
  const { office, farm, path } = await setUpLoad(server);
  const { nextCursor } = await farm.grower.pull();

  await office.submit(`${path}/accept`);

  assert.equal((await pullBatch(farm, nextCursor)).status, 'accepted');
});

test('the grower sees the reason for a rejection', async () => {
  const { office, farm, path } = await setUpLoad(server);

  await office.submit(`${path}/reject`, { reason: 'Too much leaf.' });

  const { status, rejectReason } = await pullBatch(farm);
  assert.deepEqual([status, rejectReason], ['rejected', 'Too much leaf.']);
});

test('a chosen category prefixes the reason', async () => {
  const { office, farm, path } = await setUpLoad(server);

  await office.submit(`${path}/reject`, {
    category: 'Quality',
    reason: 'Too much leaf.',
  });

  assert.equal((await pullBatch(farm)).rejectReason, 'Quality: Too much leaf.');
});

test('a rejection needs a reason', async () => {
  const { office, path } = await setUpLoad(server);

  const page = await office.submit(`${path}/reject`, {
    category: 'Quality',
    reason: ' ',
  });

  assertRefused(page, 422, 'Enter the reason.');
});

test('only one of two simultaneous decisions counts', async () => {
  const { office, path } = await setUpLoad(server);
  const colleague = await signInStaff(server, 'Sam Okafor');

  const pages = await Promise.all([
    office.submit(`${path}/accept`),
    colleague.submit(`${path}/reject`, { reason: 'Too much leaf.' }),
  ]);

  assert.deepEqual(pages.map(page => page.status).sort(), [200, 409]);
});

test('the second clerk is told who decided', async () => {
  const { office, path } = await setUpLoad(server);
  const colleague = await signInStaff(server, 'Sam Okafor');
  await colleague.submit(`${path}/accept`);

  const page = await office.submit(`${path}/reject`, {
    reason: 'Too much leaf.',
  });

  assertRefused(page, 409, 'Sam Okafor has already accepted this batch.');
});

test('a stale page cannot decide a later submission', async () => {
  const { office, farm, path } = await setUpResubmittedLoad(server);

  const page = await office.submit(`${path}/accept`);

  assertRefused(page, 409, 'The farm has submitted this batch again.');
  assert.equal((await pullBatch(farm)).status, 'submitted');
});

test('each submission keeps its own manifest', async () => {
  const { office, batch, bins, path } = await setUpResubmittedLoad(server);
  const latestPath = await getSubmissionPath(server, batch);

  assertShows(await office.open(`${path}/manifest`), bins[1].code);
  assertOmits(await office.open(`${latestPath}/manifest`), bins[1].code);
});

test('later changes to a bin and its type leave the manifest unchanged', async () => {
  const { office, farm, bins, path } = await setUpLoad(server);
  const { text: expectedText } = await office.open(`${path}/manifest`);

  await office.submit(`/bins/${bins[0].code}/replace-tag`, {
    oldTagId: bins[0].tagA,
    newTagId: operations.createTagId(),
  });
  await office.editRecord(`/bin-types/${farm.binType.id}`, {
    name: 'Renamed',
    capacityKg: '999',
  });

  assert.equal((await office.open(`${path}/manifest`)).text, expectedText);
});
