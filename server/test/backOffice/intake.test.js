import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as operations from '../support/operations.js';
import { useTestServer } from '../support/testServer.js';
import { assertOmits, assertShows } from './pageAssertions.js';
import { setSubmissionTime, setUpLoad, submitLoad } from './scenarios.js';

const server = useTestServer();

test('lists the longest wait first, before decided batches', async () => {
  const { office, farm, path } = await setUpLoad(server, {
    fruitDispatchNumber: 'DECIDED',
  });
  await office.submit(`${path}/accept`);
  await submitLoad(server, farm, { fruitDispatchNumber: 'SENT-LAST' });
  const { batch } = await submitLoad(server, farm, {
    fruitDispatchNumber: 'SENT-FIRST',
  });
  await setSubmissionTime(server, batch, 'confirmed_at', '2020-07-01T08:00Z');

  const page = await office.open('/intake');

  assert.match(page.text, /SENT-FIRST.*SENT-LAST.*DECIDED/);
});

test('lists only the status of the chosen tab', async () => {
  const { office, batch } = await setUpLoad(server);

  assertShows(
    await office.open('/intake?tab=submitted'),
    batch.fruitDispatchNumber,
  );
  assertOmits(
    await office.open('/intake?tab=accepted'),
    batch.fruitDispatchNumber,
  );
});

for (const [searchText, details] of [
  ['fd-27-0410', { fruitDispatchNumber: 'FD-27-0410' }],
  ['27 0411', { fruitDispatchNumber: 'FD-27-0411' }],
  ['wr72htd', { vehicleReg: 'WR72 HTD' }],
  ['au', { vehicleReg: 'AU71 RPF' }],
  ['VX25–KLM', { vehicleReg: 'VX25–KLM' }],
  ['vx26-klm', { vehicleReg: 'VX26–KLM' }],
  ['cn23 bxe', { vehicleReg: 'CN23BXE' }],
]) {
  test(`finds a batch by "${searchText}"`, async () => {
    const { office, batch } = await setUpLoad(server, details);

    const page = await office.open('/intake', { q: searchText });

    assert.match(
      page.text,
      new RegExp(`${batch.fruitDispatchNumber}.*Showing 1 `),
    );
  });
}

test('finds a batch by its farm', async () => {
  const { office, farm, batch } = await setUpLoad(server);

  const page = await office.open('/intake', { q: farm.name.toLowerCase() });

  assertShows(page, batch.fruitDispatchNumber);
});

for (const searchText of ['%', '_', '\\', '-']) {
  test(`does not treat "${searchText}" as a wildcard`, async () => {
    const { office } = await setUpLoad(server);

    assertShows(
      await office.open('/intake', { q: searchText }),
      'No batches match',
    );
  });
}

for (const [description, suffix] of [
  ['batch page', ''],
  ['printable manifest', '/manifest'],
]) {
  test(`the ${description} lists each bin with its type and tags`, async () => {
    const { office, farm, bins, path } = await setUpLoad(server);

    const page = await office.open(`${path}${suffix}`);

    for (const { code, tagA, tagB } of bins) {
      assertShows(page, `${code} ${farm.binType.name} ${tagA} ${tagB}`);
    }
  });
}

test('labels the weight as an estimate', async () => {
  const { office, path } = await setUpLoad(server, { binCount: 3 });

  assertShows(await office.open(path), '3 bins 0.9 t estimated');
});

test('shows the timeline in order', async () => {
  const { office, path } = await setUpLoad(server);

  const page = await office.submit(`${path}/accept`, { returnBins: 'on' });

  assert.match(
    page.text,
    /Timeline Draft started.*Submitted.*Reached the server.*Accepted.*Bins returned/,
  );
});

test('shows a bin that was scanned but left off', async () => {
  const { office, farm, batch, path } = await setUpLoad(server);
  const [lateBin] = await farm.registerBins(1);
  await farm.harvester.push([operations.addBin(lateBin.id, batch.id)]);

  const page = await office.open(path);

  assert.match(page.text, new RegExp(`Scanned but left off.*${lateBin.code}`));
});

test('a manifest keeps its left-off bins after a resubmission', async () => {
  const { office, farm, batch, path } = await setUpLoad(server);
  const [lateBin] = await farm.registerBins(1);
  await farm.harvester.push([operations.addBin(lateBin.id, batch.id)]);
  await office.submit(`${path}/reject`, { reason: 'One bin too many.' });

  await farm.grower.push([
    operations.reopenBatch(batch.id),
    operations.submitBatch(batch.id, [...batch.binIds, lateBin.id]),
  ]);

  assertShows(await office.open(`${path}/manifest`), 'Left off 1 bin was');
});
