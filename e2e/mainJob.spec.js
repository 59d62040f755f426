import { expect, test } from './support/fixtures.js';
import {
  loadNewBatch,
  registerBins,
  submitBatch,
} from './support/phoneFlows.js';

test.describe('with 3 bins registered and loaded offline', () => {
  test.beforeEach(async ({ phone, farm }) => {
    await phone.signIn(farm.grower);
    await phone.setConnected(false);
    await loadNewBatch(phone, await registerBins(phone, 3));
    await phone.tapButton('Go back');
  });

  test('the badge shows 4 pending', async ({ phone }) => {
    await expect(phone.getByText('4 pending')).toBeVisible();
  });

  test('a restart loses nothing', async ({ phone }) => {
    await phone.reload();

    await expect(phone.getByText('4 pending')).toBeVisible();
    await expect(phone.getByText('3 of 60 bins')).toBeVisible();
  });

  test.describe('then restarted, submitted and reconnected', () => {
    test.beforeEach(async ({ phone }) => {
      await phone.reload();
      await phone.tapButton(/^Continue loading/);
      await submitBatch(phone, 'FD-27-0001');
      await phone.setConnected(true);
      await expect(phone.getByText('Reached the processor')).toBeVisible();
    });

    test('the badge shows All synced', async ({ phone }) => {
      await phone.tapButton('Go back');

      await expect(phone.getByText('All synced')).toBeVisible();
    });

    test('the bins have their codes', async ({ phone }) => {
      await phone.tapButton('View 3 bins and notes');

      await expect(phone.getByText(/^B-\d{6}$/)).toHaveCount(3);
    });

    test('PostgreSQL holds 3 dispatched bins and 1 submitted batch', async ({
      stack,
      farm,
    }) => {
      const bins = await stack.queryRows(
        'SELECT status FROM bins WHERE farm_id = $1',
        [farm.id],
      );
      const batches = await stack.queryRows(
        'SELECT status FROM batches WHERE farm_id = $1',
        [farm.id],
      );

      expect(bins).toEqual(Array(3).fill({ status: 'dispatched' }));
      expect(batches).toEqual([{ status: 'submitted' }]);
    });
  });
});
