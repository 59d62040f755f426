import { useEffect, useEffectEvent, useState } from 'react';

import { subscribeToForeground } from '../utils/subscribeToForeground';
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
    const unsubscribeFromReader =
      nfcReader.subscribeToAvailability(handleAvailability);
    const unsubscribeFromForeground = subscribeToForeground(checkAvailability);
    return () => {
      unsubscribeFromReader();
      unsubscribeFromForeground();
    };
  }, [nfcReader]);

  return availability;
};
