import { expect, test } from './support/fixtures.js';
import { loadNewBatch, registerBins, swipeLeft } from './support/phoneFlows.js';

test('swiping a row and tapping Remove takes the bin out of the batch', async ({
  phone,
  farm,
}) => {
  await phone.signIn(farm.harvester);
  await phone.setConnected(false);
  const [tagId] = await registerBins(phone, 1);
  await loadNewBatch(phone, [tagId]);

  await swipeLeft(phone, tagId);
  await phone.tapButton(`Remove ${tagId}`);

  await expect(phone.getByText('No bins on this lorry yet')).toBeVisible();
});
