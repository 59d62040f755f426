import { test } from 'node:test';
import { useTestServer } from '../support/testServer.js';
import { signInStaff } from './officeClient.js';
import { assertShows } from './pageAssertions.js';

const server = useTestServer();

for (const [path, expectedText] of [
  ['/intake', 'No loads yet today'],
  ['/intake?tab=submitted', 'Nothing is waiting'],
  ['/intake?tab=accepted', 'Nothing accepted today'],
  ['/intake?tab=rejected', 'Nothing rejected today'],
  ['/intake?tab=bins-out', 'Every bin is back'],
  ['/intake?tab=refused', 'No refused submissions'],
  ['/intake?q=fen', 'No batches match'],
  ['/trace', 'Where has it been?'],
  ['/trace?q=123', 'Nothing matches “123”'],
  ['/bins', 'No bins yet'],
  ['/bins?q=123&farmId=', 'No bins match'],
  ['/tag-conflicts', 'No tag conflicts'],
  ['/farms', 'No farms yet'],
  ['/accounts', 'No accounts yet'],
  ['/accounts/new', 'Add a farm first.'],
  ['/bin-types', 'No bin types yet'],
]) {
  test(`${path} explains that it is empty`, async () => {
    const office = await signInStaff(server);

    assertShows(await office.open(path), expectedText);
  });
}
