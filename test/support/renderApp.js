import { act, fireEvent, render, screen } from '@testing-library/react-native';
import App from '../../App';
import { createFailingDriver } from '../../dev/failingDatabaseDriver';
import { createFakeNfcReader } from '../../dev/fakeNfcReader';
import i18n from '../../src/i18n';
import { mockAppState } from './appState';
import { addCleanup } from './cleanup';
import { createTagId } from './deviceActions';

/**
 * Runs `callback` and waits for the app's reaction. The database driver, the fake
 * API and React Query all settle in microtasks, so one async act() covers it.
 */
export const runInApp = callback =>
  act(async () => {
    await callback();
  });

/** Returns the button with this accessible name, or null. */
export const queryButton = name => screen.queryByRole('button', { name });

/** Presses the control with this accessible name. */
export const pressControl = (role, name) =>
  runInApp(() => fireEvent.press(screen.getByRole(role, { name })));

/** Presses the button with this accessible name. */
export const pressButton = name => pressControl('button', name);

/** Focuses the field with this label and replaces its text. */
export const typeText = (label, text) =>
  runInApp(() => {
    fireEvent(screen.getByLabelText(label), 'focus');
    fireEvent.changeText(screen.getByLabelText(label), text);
  });

/**
 * Opens the whole app on a test device's stored data.
 * @param {object} device From `createTestDevice`. Its own runtime is stopped.
 */
export const renderApp = async device => {
  const { clock, connectivity } = device.dependencies;
  const nfcReader = createFakeNfcReader();
  const wakeLock = { acquire: jest.fn(), release: jest.fn() };
  const databaseDriver = createFailingDriver(
    device.dependencies.databaseDriver,
  );
  const emitAppState = mockAppState();
  await device.stop();
  await i18n.changeLanguage('en');

  const { unmount } = render(
    <App
      dependencies={{
        ...device.dependencies,
        databaseDriver,
        nfcReader,
        wakeLock,
      }}
    />,
  );
  const close = () => runInApp(unmount);
  addCleanup(close);
  await runInApp(() => {});

  return {
    nfcReader,
    wakeLock,
    close,
    setDatabaseFailure: databaseDriver.setFailure,
    advanceClock: durationMs => runInApp(() => clock.advance(durationMs)),
    scanTag: (tagId = createTagId()) =>
      runInApp(() => nfcReader.presentTag(tagId)),
    setAppState: appState => runInApp(() => emitAppState(appState)),
    setConnected: isConnected =>
      runInApp(() => connectivity.setConnected(isConnected)),
    setNfcAvailability: availability =>
      runInApp(() => nfcReader.setAvailability(availability)),

    /** Causes a sync, as signal returning does. */
    triggerSync: () =>
      runInApp(() => {
        connectivity.setConnected(false);
        connectivity.setConnected(true);
      }),
  };
};
