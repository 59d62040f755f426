import { test } from 'node:test';
import { useTestServer } from '../support/testServer.js';
import { assertShows } from './pageAssertions.js';
import { setUpFarm, setUpLoad } from './scenarios.js';

const server = useTestServer();

for (const [path, searchText] of [
  ['/farms', "St John's"],
  ['/farms', 'st. johns'],
  ['/farms', 'WIŚNIEWSKI'],
  ['/intake', 'wisniewski'],
]) {
  test(`${path} finds St John’s Wiśniewski by "${searchText}"`, async () => {
    const { office, farm } = await setUpLoad(server);
    const { id, growerCode } = farm;
    await office.editRecord(`/farms/${id}`, {
      name: 'St John’s Wiśniewski',
      growerCode,
    });

    assertShows(await office.open(path, { q: searchText }), growerCode);
  });
}

test('finds an account by its name without accents', async () => {
  const { office, farm } = await setUpFarm(server);
  await office.editRecord(`/accounts/${farm.grower.user.id}`, {
    displayName: 'Paweł Țurcanu',
    role: 'grower',
  });

  const page = await office.open('/accounts', { q: 'pawel turcanu' });

  assertShows(page, farm.grower.username);
});
