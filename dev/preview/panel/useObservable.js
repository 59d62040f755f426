import { useSyncExternalStore } from 'react';

/** Returns the current value of a `createObservable` result. */
export const useObservable = ({ subscribe, getValue }) =>
  useSyncExternalStore(subscribe, getValue);
