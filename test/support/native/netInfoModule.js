import { EVENT_EMITTER_METHODS } from './loadNativeAdapter';

/** Creates a double of NetInfo's native module with a fixed current state. */
export const createNetInfoModule = isConnected => ({
  ...EVENT_EMITTER_METHODS,
  configure() {},
  getCurrentState: async () => ({ type: 'cellular', isConnected }),
});
