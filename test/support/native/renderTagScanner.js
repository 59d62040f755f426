import {
  createNavigationContainerRef,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderHook } from '@testing-library/react-native';
import { Vibration, View } from 'react-native';

import { createFakeNfcReader } from '../../../dev/fakeNfcReader';
import { DependenciesContext } from '../../../src/hooks/useDependencies';
import { useTagScanner } from '../../../src/hooks/useTagScanner';
import { mockAppState } from '../appState';

const Stack = createNativeStackNavigator();

/** Runs `action`, then flushes the promises and renders that follow it. */
export const runInAct = action =>
  act(async () => {
    action();
  });

/** Renders `useScanner(options)` on a focused screen and starts scanning. */
export const renderTagScanner = async (options, useScanner = useTagScanner) => {
  const emitAppState = mockAppState();
  Vibration.vibrate.mockClear();

  const navigation = createNavigationContainerRef();
  const nfcReader = createFakeNfcReader();
  const wakeLock = { acquire: jest.fn(), release: jest.fn() };
  const dependencies = { nfcReader, wakeLock };
  const wrapper = ({ children }) => (
    <DependenciesContext value={dependencies}>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator>
          <Stack.Screen name="Scanner">{() => children}</Stack.Screen>
          <Stack.Screen name="Other" component={View} />
        </Stack.Navigator>
      </NavigationContainer>
    </DependenciesContext>
  );

  const initialProps = { message: 'Scan a bin', onTag: () => {}, ...options };
  const { result, rerender, unmount } = renderHook(useScanner, {
    wrapper,
    initialProps,
  });
  await runInAct(result.current.startScanning);

  return {
    ...dependencies,
    navigation,
    result,
    unmount,
    setOptions: changes => rerender({ ...initialProps, ...changes }),
    presentTags: (...tagIds) =>
      runInAct(() => tagIds.forEach(nfcReader.presentTag)),
    setAppState: appState => runInAct(() => emitAppState(appState)),
  };
};
