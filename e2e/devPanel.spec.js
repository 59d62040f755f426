import { expect, test as baseTest } from '@playwright/test';
import { HARVEST_FARM } from '../dev/seed/reference.js';
import { PHONE_VIEWPORT } from './support/Phone.js';

const OFFLINE_SIGN_IN_TEXT = 'Connection needed for first sign-in';

const getButton = (scope, name) => scope.getByRole('button', { name });

const getBinRow = (page, code) =>
  page.getByRole('listitem').filter({ hasText: code });

const test = baseTest.extend({
  app: [
    async ({ page }, provide) => {
      await page.goto(process.env.PREVIEW_URL);
      await provide(page.getByTitle('Phone').contentFrame());
    },
    { auto: true },
  ],
});

const signInFromPanel = async (page, app) => {
  await getButton(app, 'Sign in').waitFor();
  await getButton(page, HARVEST_FARM.grower.username).click();
  await getButton(app, 'Sign in').click();
  await expect(app.getByText('All synced')).toBeVisible();
};

test('keeps the network off after a reload', async ({ page, app }) => {
  await getButton(page, 'Offline').click();

  await page.reload();

  await expect(app.getByText(OFFLINE_SIGN_IN_TEXT)).toBeVisible();
});

test('presents a registered bin to the scanning app', async ({ page, app }) => {
  await signInFromPanel(page, app);
  await getButton(app, 'Scan bin').click();

  await getButton(page, 'Present the next registered bin').click();

  await expect(getBinRow(page, 'B-000232')).toContainText('In batch');
});

test('shows the text of a shared docket', async ({ page, app }) => {
  await signInFromPanel(page, app);
  await getButton(app, /^Batches/).click();
  await app.getByRole('tab', { name: 'Submitted' }).click();
  await getButton(app, 'Batch 10').click();

  await getButton(app, 'Share docket').click();

  await expect(page.getByRole('dialog')).toContainText('Teme Freight');
});

test('lists the farm’s bins after an offline reload', async ({ page, app }) => {
  await signInFromPanel(page, app);
  await getButton(page, 'Offline').click();

  await page.reload();

  await expect(getBinRow(page, 'B-000187')).toContainText('In batch');
});

test('keeps the fake API’s decision after a reload', async ({ page, app }) => {
  await signInFromPanel(page, app);
  await getButton(page, 'Return bins').click();
  // Reconnecting starts a sync.
  await getButton(page, 'Offline').click();
  await getButton(page, 'Online').click();
  await expect(getBinRow(page, 'B-000101')).toContainText('Registered');

  await page.reload();

  await expect(getButton(page, 'Accept')).toBeVisible();
  await expect(getButton(page, 'Return bins')).toBeHidden();
});

test('returns to Sign in when the phone is erased', async ({ page, app }) => {
  await signInFromPanel(page, app);

  await getButton(page, 'Erase the phone').click();

  await expect(getButton(app, 'Sign in')).toBeVisible();
});

test('opens in a second tab only after the first closes', async ({
  page,
  app,
  context,
}) => {
  await getButton(app, 'Sign in').waitFor();
  const secondPage = await context.newPage();
  await secondPage.goto(`${process.env.PREVIEW_URL}/phone.html`);
  await expect(secondPage.locator('body')).toHaveClass('awaiting-lock');

  await page.close();

  await expect(getButton(secondPage, 'Sign in')).toBeVisible();
});

test('shows the panel only on request in a narrow window', async ({ page }) => {
  await page.setViewportSize(PHONE_VIEWPORT);
  await getButton(page, 'Dev panel').waitFor();
  await expect(page.getByText('Test logins')).toBeHidden();

  await getButton(page, 'Dev panel').click();

  await expect(page.getByText('Test logins')).toBeVisible();
});
