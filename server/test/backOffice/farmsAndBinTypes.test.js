import assert from 'node:assert/strict';
import { test } from 'node:test';
import { postLogin } from '../support/testDevice.js';
import { useTestServer } from '../support/testServer.js';
import { signInStaff } from './officeClient.js';
import { assertRefused, assertShows } from './pageAssertions.js';
import { setUpFarm } from './scenarios.js';

const server = useTestServer();

async function pullBinType(farm, name) {
  const { body } = await farm.grower.get('/sync/reference');
  return body.binTypes.find(binType => binType.name === name);
}

test('lists a new farm with its grower code in upper case', async () => {
  const office = await signInStaff(server);

  await office.submit('/farms/new', {
    name: ' Orleton  Court ',
    growerCode: 'gr-0233',
  });

  assertShows(await office.open('/farms'), 'Orleton Court GR-0233');
});

test('finds a farm by part of its grower code', async () => {
  const office = await signInStaff(server);
  await office.submit('/farms/new', {
    name: 'Fenside Fruit',
    growerCode: 'GR-0561',
  });

  const page = await office.open('/farms', { q: 'gr056' });

  assert.match(page.text, /Fenside Fruit.*Showing 1 /);
});

test('refuses a grower code that is taken', async () => {
  const { office, farm } = await setUpFarm(server);

  const page = await office.submit('/farms/new', {
    name: 'Hollin Green',
    growerCode: farm.growerCode,
  });

  assertRefused(page, 422, 'Another farm has this grower code.');
});

test('sends a renamed farm to its devices', async () => {
  const { office, farm } = await setUpFarm(server);

  await office.editRecord(`/farms/${farm.id}`, {
    name: 'Whitlow Bank',
    growerCode: farm.growerCode,
  });

  const { body } = await farm.grower.get('/sync/reference');
  assert.equal(body.farm.name, 'Whitlow Bank');
});

test('stops the devices of a deactivated farm', async () => {
  const { office, farm } = await setUpFarm(server);

  await office.submit(`/farms/${farm.id}/deactivate`);

  await farm.grower.get('/sync/reference').expect(401);
});

test('lets a reactivated farm sign in', async () => {
  const { office, farm } = await setUpFarm(server);
  await office.submit(`/farms/${farm.id}/deactivate`);

  await office.submit(`/farms/${farm.id}/reactivate`);

  await postLogin(server, farm.grower).expect(200);
});

test('does not revive the tokens of a reactivated farm', async () => {
  const { office, farm } = await setUpFarm(server);
  await office.submit(`/farms/${farm.id}/deactivate`);

  await office.submit(`/farms/${farm.id}/reactivate`);

  await farm.grower.get('/sync/reference').expect(401);
});

test('refuses a bin type name that is taken, in any case', async () => {
  const { office, farm } = await setUpFarm(server);

  const page = await office.submit('/bin-types/new', {
    name: farm.binType.name.toUpperCase(),
    capacityKg: '300',
  });

  assertRefused(page, 422, 'Another bin type has this name.');
});

test('sends a new bin type to devices', async () => {
  const { office, farm } = await setUpFarm(server);

  await office.submit('/bin-types/new', { name: 'Half', capacityKg: '150.5' });

  assert.equal((await pullBinType(farm, 'Half')).capacityKg, 150.5);
});

test('sends an edited bin type to devices', async () => {
  const { office, farm } = await setUpFarm(server);

  await office.editRecord(`/bin-types/${farm.binType.id}`, {
    name: 'Large',
    capacityKg: '400',
  });

  assert.equal((await pullBinType(farm, 'Large')).id, farm.binType.id);
});

test('sends a deactivated bin type to devices as inactive', async () => {
  const { office, farm } = await setUpFarm(server);

  await office.submit(`/bin-types/${farm.binType.id}/deactivate`);

  assert.equal((await pullBinType(farm, farm.binType.name)).active, false);
});

for (const capacityKg of ['', '0', '-5', 'heavy', '5001']) {
  test(`refuses the capacity "${capacityKg}"`, async () => {
    const office = await signInStaff(server);

    const page = await office.submit('/bin-types/new', {
      name: 'Timber',
      capacityKg,
    });

    assertRefused(page, 422, 'Enter the capacity as a number from 1 to 5000.');
  });
}
