/**
 * Calls `requireAdapter` in a fresh module registry where only the native
 * modules are doubles, so that each library's own JavaScript runs.
 */
export const loadNativeAdapter = (platform, nativeModules, requireAdapter) => {
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  Platform.OS = platform;
  Object.assign(NativeModules, nativeModules);
  return requireAdapter();
};

/** The methods that `NativeEventEmitter` requires of a native module. */
export const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };

/** Emits a native event into the registry of the adapter loaded last. */
export const emitNativeEvent = (eventName, payload) =>
  require('react-native').DeviceEventEmitter.emit(eventName, payload);
