import { EMPTY_FARM, HARVEST_FARM } from '../../dev/seed/reference.js';
import { chooseMenuItem, registerBins } from '../support/phoneFlows.js';
import { test } from '../support/screenshotFixtures.js';

test('sign in', async ({ phone, captureScreen }) => {
  await captureScreen('sign-in', 'Username');
  await phone.submitCredentials({
    ...HARVEST_FARM.grower,
    password: 'incorrect',
  });
  await captureScreen('sign-in-refused', 'Wrong username or password');
  await phone.setConnected(false);
  await captureScreen('sign-in-offline', 'Connection needed for first sign-in');
  await phone.tapButton('Language');
  await captureScreen('language', 'Polski');
});

test('sign out', async ({ phone, captureScreen }) => {
  await phone.signIn(EMPTY_FARM.grower);
  await phone.setConnected(false);
  await registerBins(phone, 2);
  await phone.tapButton('Menu');
  await captureScreen('menu', 'Sync details');
  await phone.tapButton(/^Sign out/);
  await captureScreen('sign-out', 'Stay signed in');
  await phone.tapButton('Sign out');
  await captureScreen('sign-out-erase', 'Erase and sign out');
});

test('session expired', async ({ phone, fakeApi, captureScreen }) => {
  await phone.signIn(HARVEST_FARM.grower);
  await phone.setConnected(false);
  await registerBins(phone, 2);
  await fakeApi.expireTokens();
  await phone.setConnected(true);
  await captureScreen('session-expired', 'Session expired');
});

test('storage error', async ({ phone, captureScreen }) => {
  await phone.signIn(EMPTY_FARM.grower);
  await phone.callStandIn('keyStore', 'deleteKey');
  await phone.reload();
  await captureScreen('storage-error', 'Try again');
  await phone.tapButton('Reset Cassis on this phone');
  await captureScreen('storage-reset', 'Erase and start again');
});

test('crash', async ({ phone, page, captureScreen }) => {
  await phone.signIn(EMPTY_FARM.grower);
  await page.evaluate(
    () => delete window.standIns.nfcReader.subscribeToAvailability,
  );
  await phone.tapButton('Bins');
  await captureScreen('crash', 'Restart Cassis');
});

for (const [code, languageName, continueText, reviewText] of [
  ['ro', 'Română', 'Continuă încărcarea', 'Verifică'],
  ['pl', 'Polski', 'Kontynuuj załadunek', 'Sprawdź'],
]) {
  test(`language ${code}`, async ({ phone, page, captureScreen }) => {
    await phone.signIn(HARVEST_FARM.grower);
    await chooseMenuItem(phone, 'Language');
    await page.getByRole('radio', { name: languageName }).click();
    await captureScreen(`home-${code}`, continueText);
    await phone.getByText(continueText).click();
    await page.getByRole('tab').last().click();
    await captureScreen(`builder-details-${code}`, 'Teme Freight');
    await phone.tapButton(reviewText);
    await captureScreen(`review-${code}`, 'GR-0417');
  });
}
