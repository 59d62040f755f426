import NetInfo from '@react-native-community/netinfo';

// `null` means unknown, which must not prevent a sync attempt.
const isStateConnected = state => state.isConnected !== false;

/** Creates the `connectivity` dependency. Call it once: it resets NetInfo. */
export const createConnectivity = () => {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      let wasConnected;
      // NetInfo also emits on every refresh and signal strength change.
      return NetInfo.addEventListener(state => {
        const isConnected = isStateConnected(state);
        if (isConnected !== wasConnected) {
          wasConnected = isConnected;
          listener(isConnected);
        }
      });
    },
    refresh: async () => isStateConnected(await NetInfo.refresh()),
  };
};
