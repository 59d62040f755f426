import { setUpDevice } from '../../test/support/scenarios';

// Bins B-000001 to B-000012, with tags that hold none of the searched digits,
// and a thirteenth whose tag holds "12".
const setUpSearchableBins = async () => {
  const { device } = await setUpDevice();
  for (const suffix of [
    'AA',
    'AC',
    'AD',
    'AE',
    'AF',
    'CA',
    'CC',
    'CD',
    'CE',
    'CF',
    'DA',
    'DC',
  ]) {
    await device.registerBin({
      tagA: `AAAAAA${suffix}`,
      tagB: `CCCCCC${suffix}`,
    });
  }
  await device.registerBin({ tagA: 'DDDDDDDD', tagB: '04A2B9B1255E80' });
  await device.syncNow();
  const searchCodes = async query =>
    (await device.listBins(query)).map(({ code }) => code);
  return { device, searchCodes };
};

test.each([
  ['12', ['B-000012', 'B-000013']],
  ['b12', ['B-000012', 'B-000013']],
  ['b-12', ['B-000012']],
  ['  B - 000012 ', ['B-000012']],
  ['B–12', ['B-000012']],
  ['04:a2:b9', ['B-000013']],
  ['04 a2 b9', ['B-000013']],
  ['%', []],
  ['B-0000_2', []],
  ["' OR 1=1 --", []],
])('searching for %j finds %j', async (searchText, expectedCodes) => {
  const { searchCodes } = await setUpSearchableBins();

  expect(await searchCodes({ searchText })).toEqual(expectedCodes);
});

test('ranks the exact code before codes that contain it', async () => {
  const { searchCodes } = await setUpSearchableBins();

  expect((await searchCodes({ searchText: '1' }))[0]).toBe('B-000001');
});

test('pages bins newest first', async () => {
  const { searchCodes } = await setUpSearchableBins();

  expect(await searchCodes({ limit: 2, offset: 2 })).toEqual([
    'B-000011',
    'B-000010',
  ]);
});

test('filters by status', async () => {
  const { device, searchCodes } = await setUpSearchableBins();
  await device.createDraft([{ tagA: 'DDDDDDDD' }]);

  expect(await searchCodes({ status: 'inBatch' })).toEqual(['B-000013']);
});
