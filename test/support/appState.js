import { AppState } from 'react-native';

/** Takes over `AppState` subscriptions, and returns a function that emits a state to them. */
export const mockAppState = () => {
  const listeners = new Set();
  jest
    .spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    });
  return appState => listeners.forEach(listener => listener(appState));
};
