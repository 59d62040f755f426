import { runCleanups } from './cleanup';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-modal reads this deprecated export, whose getter logs a warning.
Object.defineProperty(require('react-native'), 'InteractionManager', {
  value: { createInteractionHandle: () => null },
});

afterEach(runCleanups);
