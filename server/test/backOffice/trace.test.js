import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as operations from '../support/operations.js';
import { createTestFarm } from '../support/testFarm.js';
import { useTestServer } from '../support/testServer.js';
import { assertOmits, assertShows } from './pageAssertions.js';
import {
  pullBins,
  setUpFarm,
  setUpLoad,
  setUpResubmittedLoad,
} from './scenarios.js';

const server = useTestServer();

async function setUpReplacedTag() {
  const { office, farm, bins } = await setUpLoad(server);
  const [{ code, tagA: oldTagId }] = bins;
  await office.submit(`/bins/${code}/replace-tag`, {
    oldTagId,
    newTagId: operations.createTagId(),
  });
  return { office, farm, code, oldTagId };
}

for (const fieldName of ['tagA', 'tagB', 'code']) {
  test(`shows both trips of a bin by its ${fieldName}, newest first`, async () => {
    const { office, farm, bins, path } = await setUpLoad(server, {
      fruitDispatchNumber: 'FD-FIRST',
    });
    await office.submit(`${path}/accept`, { returnBins: 'on' });
    await farm.submitBins(bins, { fruitDispatchNumber: 'FD-SECOND' });

    const page = await office.open('/trace', {
      q: bins[0][fieldName].toLowerCase(),
    });

    assert.match(page.text, /2 trips.*Trip 2.*FD-SECOND.*Trip 1.*FD-FIRST/);
  });
}

test('shows the farm, haulier, vehicle, people and times of a trip', async () => {
  const { office, farm, bins, path } = await setUpLoad(server);
  await office.submit(`${path}/accept`);

  const page = await office.open('/trace', { q: bins[0].code });

  const expectedStages = [
    `Loaded .*\\d:\\d\\d Helen Pryce ${farm.name}`,
    'Submitted \\d\\d:\\d\\d Helen Pryce Marches Haulage VX24 KLM, Owen Hale',
    'Accepted .*\\d:\\d\\d Priya Nair',
  ];
  assert.match(page.text, new RegExp(expectedStages.join(' ')));
});

test('counts a rejected and resubmitted batch as one trip', async () => {
  const { office, bins } = await setUpResubmittedLoad(server);

  const page = await office.open('/trace', { q: bins[0].code });

  assert.match(
    page.text,
    / 1 trip .*An earlier submission was rejected by Priya Nair.*One bin is missing/,
  );
  assertOmits(page, 'Trip 2');
});

test('keeps the rejected trip of a bin that the resubmission left out', async () => {
  const { office, bins } = await setUpResubmittedLoad(server);

  const page = await office.open('/trace', { q: bins[1].code });

  assert.match(page.text, / 1 trip .*Trip 1 .* Rejected Loaded/);
});

test('follows a bin from one farm to another', async () => {
  const { office, farm, bins, path } = await setUpLoad(server);
  const otherFarm = await createTestFarm(server);
  await office.submit(`${path}/accept`);
  await office.submit(`${path}/return`, {
    farmId: otherFarm.id,
    selection: 'all',
  });
  await otherFarm.submitBins(await pullBins(otherFarm));

  const page = await office.open('/trace', { q: bins[0].tagA });

  assert.match(
    page.text,
    new RegExp(
      `Trip 2.*${otherFarm.name}.*Trip 1.*${farm.name}.*Moved to ${otherFarm.name}`,
    ),
  );
});

test('shows the bins of a dispatch number', async () => {
  const { office, bins } = await setUpLoad(server, {
    fruitDispatchNumber: 'FD-27-0412',
  });

  const page = await office.open('/trace', { q: 'fd 270412' });

  assertShows(page, `${bins[0].code} ${bins[1].code}`);
});

test('shows a bin that has made no trip', async () => {
  const { office, farm } = await setUpFarm(server);
  const [bin] = await farm.registerBins(1);

  assertShows(await office.open('/trace', { q: bin.tagA }), 'No trips yet');
});

test('finds a bin by a tag that it carried on an earlier trip', async () => {
  const { office, code, oldTagId } = await setUpReplacedTag();

  assertShows(await office.open('/trace', { q: oldTagId }), code);
});

test('offers every bin that has carried a tag, the current one first', async () => {
  const { office, farm, code, oldTagId } = await setUpReplacedTag();
  const [newBin] = await farm.grower.push([
    farm.createRegistration({ tagA: oldTagId }),
  ]);

  const page = await office.open('/trace', { q: oldTagId });

  assertShows(page, `2 matches Bin ${newBin.code} Bin ${code}`);
});
