import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as operations from '../support/operations.js';
import { useTestServer } from '../support/testServer.js';
import { findLink } from './officeClient.js';
import { assertRefused, assertShows } from './pageAssertions.js';
import { getBinIdentity, pullBins, setUpFarm } from './scenarios.js';

const server = useTestServer();

function getListedCodes(page) {
  return page.text.match(/B-\d{6}/g) ?? [];
}

function toColonNotation(tagId) {
  return tagId.match(/../g).join(':').toLowerCase();
}

async function setUpBins(binCount = 2) {
  const { office, farm } = await setUpFarm(server);
  const bins = await farm.registerBins(binCount);
  const bin = bins.at(-1);
  const replaceTagA = newTagId =>
    office.submit(`/bins/${bin.code}/replace-tag`, {
      oldTagId: bin.tagA,
      newTagId,
    });
  return { office, farm, bins, bin, replaceTagA };
}

for (const [description, getSearchText] of [
  ['its number', bin => Number(bin.code.slice(2))],
  ['its code without zeros', bin => bin.code.replace(/B-0+/, 'b-')],
  ['tag B', bin => bin.tagB],
  [
    'the start of a tag with colons',
    bin => toColonNotation(bin.tagA.slice(0, 10)),
  ],
]) {
  test(`finds a bin by ${description}`, async () => {
    const { office, bin } = await setUpBins();

    const page = await office.open('/bins', { q: getSearchText(bin) });

    assert.deepEqual(getListedCodes(page), [bin.code]);
  });
}

test('lists a bin once when both its tags match', async () => {
  const { office, farm } = await setUpFarm(server);
  const [bin] = await farm.grower.push([
    farm.createRegistration({ tagA: 'FA000001', tagB: 'FA000002' }),
  ]);

  const page = await office.open('/bins', { q: 'fa' });

  assert.deepEqual(getListedCodes(page), [bin.code]);
});

test('does not treat "_" or "%" as a wildcard', async () => {
  const { office } = await setUpBins();

  assertShows(await office.open('/bins', { q: '0_%' }), 'No bins match');
});

test('the next page continues a filtered list to its end', async () => {
  const { office, farm, bins } = await setUpBins(30);
  await setUpBins();
  const firstPage = await office.open('/bins', { farmId: farm.id });

  const secondPage = await office.open(`/bins${findLink(firstPage, 'next')}`);

  assert.deepEqual(
    [firstPage, secondPage].flatMap(getListedCodes),
    bins.map(bin => bin.code),
  );
  assert.equal(findLink(secondPage, 'next'), undefined);
});

test('the next page continues a search across farms', async () => {
  const { office, farm } = await setUpFarm(server);
  const results = await farm.grower.push(
    Array.from({ length: 30 }, (value, index) =>
      farm.createRegistration({
        tagA: `E004AA${index + 10}`,
        tagB: `E004BB${index + 10}`,
      }),
    ),
  );
  const firstPage = await office.open('/bins', { q: 'e0:04' });

  const secondPage = await office.open(`/bins${findLink(firstPage, 'next')}`);

  assert.deepEqual(
    [firstPage, secondPage].flatMap(getListedCodes),
    results.map(result => result.code),
  );
});

test('the previous page is the one that came before', async () => {
  const { office, farm } = await setUpBins(30);
  const firstPage = await office.open('/bins', { farmId: farm.id });
  const secondPage = await office.open(`/bins${findLink(firstPage, 'next')}`);

  const page = await office.open(`/bins${findLink(secondPage, 'prev')}`);

  assert.equal(page.text, firstPage.text);
});

test('a replaced tag reaches a device that has already synced', async () => {
  const { farm, bin, replaceTagA } = await setUpBins();
  const { nextCursor } = await farm.grower.pull();
  const tagA = operations.createTagId();

  await replaceTagA(toColonNotation(tagA));

  assert.deepEqual((await pullBins(farm, nextCursor)).map(getBinIdentity), [
    getBinIdentity({ ...bin, tagA }),
  ]);
});

test('names the bin that already has the new tag', async () => {
  const { bins, replaceTagA } = await setUpBins();

  assertRefused(
    await replaceTagA(bins[0].tagB),
    422,
    `already on ${bins[0].code}`,
  );
});

test('refuses a malformed tag ID', async () => {
  const { replaceTagA } = await setUpBins();

  assertRefused(await replaceTagA('04A2B'), 422, '4 to 10 pairs');
});

test('a stale page cannot replace a newer tag', async () => {
  const { replaceTagA } = await setUpBins();
  await replaceTagA(operations.createTagId());

  assertRefused(
    await replaceTagA(operations.createTagId()),
    409,
    'This bin has changed',
  );
});
