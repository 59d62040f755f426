import { screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  queryButton,
  typeText,
} from '../../../test/support/renderApp';
import {
  registerBinOnScreen,
  renderHome,
  startRegistration,
} from '../../../test/support/screenFlows';

const renderNotesStep = async () => {
  const scenario = await renderHome();
  await startRegistration();
  await scenario.app.scanTag('04A2B91C5F6E80');
  await scenario.app.scanTag();
  return scenario;
};

test('asks for a connection while there are no bin types', async () => {
  await renderHome({ binTypes: [] });

  await pressButton('Register bin');

  expect(
    screen.getByText('Bin types not yet downloaded – connect once'),
  ).toBeVisible();
});

test('is blocked on a phone without NFC', async () => {
  const { app } = await renderHome();
  await app.setNfcAvailability('unsupported');

  await pressButton('Register bin');

  expect(screen.getByText('This phone has no NFC')).toBeVisible();
});

describe('with NFC off', () => {
  const renderNfcPrompt = async () => {
    const { app } = await renderHome();
    jest.spyOn(app.nfcReader, 'openSettings');
    await app.setNfcAvailability('disabled');
    await startRegistration();
    return app;
  };

  test('the prompt opens the settings', async () => {
    const app = await renderNfcPrompt();

    await pressButton('Open settings');

    expect(app.nfcReader.openSettings).toHaveBeenCalled();
  });

  test('switching NFC on closes the prompt and scans', async () => {
    const app = await renderNfcPrompt();

    await app.setNfcAvailability('available');

    expect(screen.getByText('Waiting for tag…')).toBeVisible();
  });
});

test('explains that a bank card is not a bin tag', async () => {
  const { app } = await renderHome();
  await startRegistration();

  await app.scanTag('08A1B2C3');

  expect(screen.getByText(/^That is not a bin tag/)).toBeVisible();
});

test('Register another takes two taps for the next bin of the same type', async () => {
  const { app } = await renderHome();
  await registerBinOnScreen(app);

  await pressButton('Register another');
  await app.scanTag('04A2B91C5F6E80');
  await app.scanTag();
  await pressButton('Save');

  expect(screen.getByText('04A2B91C5F6E80')).toBeVisible();
  expect(screen.getByText('Standard 300 kg')).toBeVisible();
});

test('saves the typed notes', async () => {
  await renderNotesStep();

  await typeText('Notes', 'Left runner replaced');
  await pressButton('Save');

  expect(screen.getByText('Left runner replaced')).toBeVisible();
});

test('changing the type keeps the scanned tags', async () => {
  await renderNotesStep();

  await pressButton('Change');
  await pressControl('radio', 'Large 400 kg');
  await pressButton('Next: check and save');

  expect(screen.getByText('04A2B91C5F6E80')).toBeVisible();
});

test('Back returns to the scanning step with both tags', async () => {
  await renderNotesStep();

  await pressButton('Go back');

  expect(screen.getByText('Both tags are read')).toBeVisible();
});

test('Close asks before discarding scanned tags', async () => {
  await renderNotesStep();

  await pressButton('Close');
  await pressButton('Discard');

  expect(queryButton('Menu')).toBeVisible();
});

test('a full disk says that the bin was not saved, and keeps the form', async () => {
  const { app } = await renderNotesStep();
  app.setDatabaseFailure('database or disk is full');

  await pressButton('Save');

  expect(
    screen.getByText(/^Not saved: this phone’s storage is full/),
  ).toBeOnTheScreen();
  expect(screen.getByText('04A2B91C5F6E80')).toBeVisible();
});
