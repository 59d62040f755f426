import { createObservable } from '../../observable';

/**
 * Defines the browser functions that react-native-web's `Share` and `Vibration`
 * call, and returns their latest arguments as observables.
 */
export const captureDeviceOutput = () => {
  const sharedText = createObservable(null);
  const vibration = createObservable(null);

  navigator.share = async ({ text }) => {
    sharedText.setValue(text);
    return { action: 'sharedAction' };
  };
  // `pattern` is 0 to cancel, one duration, or alternating gaps and pulses.
  navigator.vibrate = pattern => {
    if (pattern !== 0) {
      const pulseCount = Math.ceil([pattern].flat().length / 2);
      vibration.setValue({ pulseCount, occurredAt: Date.now() });
    }
    return true;
  };

  return { sharedText, vibration };
};
