import Ionicons from '@react-native-vector-icons/ionicons/static';
import { useEffect, useState, useSyncExternalStore } from 'react';

const CLOCK_INTERVAL_MS = 10000;

const formatCurrentTime = () =>
  new Date().toLocaleTimeString('en-GB', { timeStyle: 'short' });

const PhoneStatusBar = ({ connectivity }) => {
  const isConnected = useSyncExternalStore(
    connectivity.subscribe,
    connectivity.isConnected,
  );
  const [time, setTime] = useState(formatCurrentTime);

  useEffect(() => {
    const intervalId = setInterval(
      () => setTime(formatCurrentTime()),
      CLOCK_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  // CSS draws `dateTime`, so that text locators match only the app's own times.
  return (
    <>
      <time dateTime={time} />
      <Ionicons
        name={isConnected ? 'cellular' : 'airplane'}
        size={16}
        color="white"
      />
      <Ionicons name="battery-full" size={24} color="white" />
    </>
  );
};

export default PhoneStatusBar;
