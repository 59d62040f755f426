import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';

/** The `wakeLock` dependency: keeps the screen on until released. */
export const wakeLock = {
  acquire: activateKeepAwake,
  release: deactivateKeepAwake,
};
