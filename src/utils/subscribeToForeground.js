import { AppState } from 'react-native';

/**
 * Calls `listener` when the app returns from the background. The iOS NFC sheet
 * makes the app 'inactive' and then 'active' again, which does not count.
 *
 * @param {() => void} listener
 * @returns {() => void} Unsubscribes.
 */
export const subscribeToForeground = listener => {
  let wasInBackground = false;
  const subscription = AppState.addEventListener('change', appState => {
    if (appState === 'background') {
      wasInBackground = true;
    } else if (appState === 'active' && wasInBackground) {
      wasInBackground = false;
      listener();
    }
  });
  return () => subscription.remove();
};
