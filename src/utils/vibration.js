import { Platform, Vibration } from 'react-native';

// iOS has one fixed pulse length, so every signal has its own pulse count.
const SIGNALS = {
  repeated: { pulseCount: 1, pulseMs: 60, gapMs: 0 },
  added: { pulseCount: 2, pulseMs: 120, gapMs: 100 },
  refused: { pulseCount: 3, pulseMs: 350, gapMs: 150 },
  paused: { pulseCount: 4, pulseMs: 500, gapMs: 400 },
};
const IOS_PULSE_MS = 400;
// After a leading 0, React Native's first timer survives cancel() and
// truncates the next pattern.
const IOS_INITIAL_DELAY_MS = 1;

/**
 * Returns the argument for `Vibration.vibrate`: alternating gaps and pulses on
 * Android, and the intervals between pulse starts on iOS.
 *
 * @param {'added' | 'repeated' | 'refused' | 'paused'} signal
 * @returns {number[]}
 */
export const getVibrationPattern = signal => {
  const { pulseCount, pulseMs, gapMs } = SIGNALS[signal];
  const gaps = Array(pulseCount - 1).fill(gapMs);
  return Platform.OS === 'ios'
    ? [IOS_INITIAL_DELAY_MS, ...gaps.map(gap => IOS_PULSE_MS + gap)]
    : [0, ...gaps].flatMap(gap => [gap, pulseMs]);
};

/**
 * Plays a signal, replacing one that is still playing.
 *
 * @param {'added' | 'repeated' | 'refused' | 'paused'} signal
 */
export const playVibration = signal => {
  Vibration.cancel();
  Vibration.vibrate(getVibrationPattern(signal));
};
