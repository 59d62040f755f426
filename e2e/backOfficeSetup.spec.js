import { expect, test, testOnEmptyDatabase } from './support/fixtures.js';
import { OfficePage } from './support/officePage.js';

testOnEmptyDatabase(
  'staff set up a farm whose grower can sign in',
  async ({ officePage, request }) => {
    const office = new OfficePage(officePage);
    const farm = { name: 'Fenside Fruit', growerCode: 'GR-0561' };

    await office.createFarm(farm);
    await office.createBinType({ name: 'Standard 300 kg', capacityKg: 300 });
    const credentials = await office.createAccount({
      displayName: 'Mia Clarke',
      username: 'mia.clarke',
      role: 'grower',
      farm,
    });

    await expect(
      await request.post('/auth/login', { data: credentials }),
    ).toBeOK();
  },
);

test('a double click on Reset password still shows the password', async ({
  officePage,
  farm,
}) => {
  const office = new OfficePage(officePage);
  await officePage.goto(`/office/accounts/${farm.grower.id}`);

  await officePage.getByRole('button', { name: 'Reset password' }).dblclick();

  await expect(office.getField('Password')).toHaveValue(/^[a-z-]{19}$/);
});

test('reloading does not show a password again', async ({
  officePage,
  farm,
}) => {
  const office = new OfficePage(officePage);
  await officePage.goto(`/office/accounts/${farm.grower.id}`);
  await office.saveForm('Reset password');

  await officePage.reload();

  await expect(office.notice).toContainText('already been saved');
  await expect(office.getField('Password')).toHaveCount(0);
});

test('a refused form is corrected by keyboard alone', async ({
  officePage,
}) => {
  const office = new OfficePage(officePage);
  await officePage.goto('/office/farms/new');
  await office.getField('Farm name').pressSequentially('Hollin Green Farm');
  await officePage.keyboard.press('Enter');
  await expect(office.getField('Grower code')).toBeFocused();

  await officePage.keyboard.type('GR-0308');
  await officePage.keyboard.press('Enter');

  await expect(office.notice).toHaveText('Created farm Hollin Green Farm.');
});
