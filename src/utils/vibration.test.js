import { loadNativeAdapter } from '../../test/support/native/loadNativeAdapter';

jest.unmock('react-native/Libraries/Vibration/Vibration');

const loadVibration = platform => {
  jest.useFakeTimers();
  const nativeModule = {
    vibrate: jest.fn(),
    vibrateByPattern: jest.fn(),
    cancel() {},
  };
  const { playVibration } = loadNativeAdapter(
    platform,
    { Vibration: nativeModule },
    () => require('./vibration'),
  );
  return { nativeModule, playVibration };
};

test.each([
  ['repeated', 1],
  ['added', 2],
  ['refused', 3],
  ['paused', 4],
])('plays %s as %i pulses on iOS', (signal, expectedPulseCount) => {
  const { nativeModule, playVibration } = loadVibration('ios');

  playVibration(signal);
  jest.runAllTimers();

  expect(nativeModule.vibrate).toHaveBeenCalledTimes(expectedPulseCount);
});

test('plays all of a signal that interrupts another on iOS', () => {
  const { nativeModule, playVibration } = loadVibration('ios');
  playVibration('added');
  jest.advanceTimersByTime(100);
  nativeModule.vibrate.mockClear();

  playVibration('refused');
  jest.runAllTimers();

  expect(nativeModule.vibrate).toHaveBeenCalledTimes(3);
});

test.each([
  ['repeated', [0, 60]],
  ['refused', [0, 350, 150, 350, 150, 350]],
])('plays %s once as gaps and pulses on Android', (signal, expectedPattern) => {
  const { nativeModule, playVibration } = loadVibration('android');

  playVibration(signal);

  expect(nativeModule.vibrateByPattern).toHaveBeenCalledWith(
    expectedPattern,
    -1,
  );
});
