import { expect, testOnEmptyDatabase as test } from './support/fixtures.js';
import { OfficePage } from './support/officePage.js';
import {
  chooseMenuItem,
  confirmBatch,
  loadNewBatch,
  registerBins,
  submitBatch,
} from './support/phoneFlows.js';

const FARM = { name: 'Upper Venn Farm', growerCode: 'GR-0501' };

const returnHomeOnceReceived = async phone => {
  await expect(phone.getByText('Reached the processor')).toBeVisible();
  await phone.tapButton('Go back');
};

const dispatchBins = async (phone, tagIds, dispatchNumber) => {
  await loadNewBatch(phone, tagIds);
  await submitBatch(phone, dispatchNumber);
  await returnHomeOnceReceived(phone);
};

test.describe('from an empty database, after staff reject a first batch', () => {
  let office;
  let tagIds;

  test.beforeEach(async ({ officePage, phone }) => {
    office = new OfficePage(officePage);
    await office.createFarm(FARM);
    await office.createBinType({ name: 'Standard 300 kg', capacityKg: 300 });
    const grower = await office.createAccount({
      displayName: 'Ruth Ellis',
      username: 'ruth.ellis',
      role: 'Grower',
      farm: FARM,
    });
    await phone.signIn(grower);
    tagIds = await registerBins(phone, 2);
    await dispatchBins(phone, tagIds, 'FD-27-0001');
    await office.rejectBatch('FD-27-0001', 'The seal number is missing');
    await chooseMenuItem(phone, 'Sync now');
    await phone.tapButton(/^Batch 1 was rejected/);
  });

  test('the grower reads the reason', async ({ phone }) => {
    await expect(phone.getByText('The seal number is missing')).toBeVisible();
  });

  test('a bin that is resubmitted, returned and sent again has two trips', async ({
    phone,
  }) => {
    await phone.tapButton('Reopen as draft');
    await confirmBatch(phone);
    await returnHomeOnceReceived(phone);
    await office.acceptBatch('FD-27-0001');
    await chooseMenuItem(phone, 'Sync now');
    await expect(phone.getByText(/^Accepted\s+batch$/)).toBeVisible();
    await dispatchBins(phone, tagIds, 'FD-27-0002');

    await office.openTrace(tagIds[0]);

    await expect(office.trips).toContainText(['FD-27-0002', 'FD-27-0001']);
    await expect(office.trips).toHaveCount(2);
  });
});
