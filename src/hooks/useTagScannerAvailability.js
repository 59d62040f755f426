import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from './useDependencies';

/**
 * Tracks NFC availability, checking on mount and on every return to the
 * foreground.
 *
 * @param {() => void} onAvailable Called whenever NFC is reported available.
 * @returns {'available' | 'disabled' | 'unsupported' | null} `null` until known.
 */
export const useTagScannerAvailability = onAvailable => {
  const { nfcReader } = useDependencies();
  const [availability, setAvailability] = useState(null);

  const handleAvailability = useEffectEvent(value => {
    setAvailability(value);
    if (value === 'available') {
      onAvailable();
    }
  });

  useEffect(() => {
    // A failed check keeps the last value; a scan reports its own failure.
    const checkAvailability = () =>
      nfcReader.getAvailability().then(handleAvailability, () => {});

    checkAvailability();
    const unsubscribe = nfcReader.subscribeToAvailability(handleAvailability);
    // The iOS NFC sheet closing is also an 'active' event, but not a return.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        wasInBackground = true;
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        checkAvailability();
      }
    });
    return () => {
      unsubscribe();
      subscription.remove();
    };
  }, [nfcReader]);

  return availability;
};
