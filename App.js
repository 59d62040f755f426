import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import DoubleTapGuard from './src/components/base/DoubleTapGuard';
import DialogProvider from './src/components/dialog/DialogProvider';
import ToastProvider from './src/components/toast/ToastProvider';
import { useAppLifecycle } from './src/hooks/useAppLifecycle';
import { DependenciesContext } from './src/hooks/useDependencies';
import { RuntimeContext } from './src/hooks/useRuntime';
import './src/i18n';
import RootNavigator from './src/navigation/RootNavigator';
import CrashScreen from './src/screens/Startup/CrashScreen';
import { createRuntime } from './src/services/createRuntime';

/**
 * The root component.
 * @param {object} props
 * @param {object} props.dependencies The entry point's `api`, `clock`,
 *   `connectivity`, `databaseDriver`, `keyStore`, `nfcReader` and `wakeLock`.
 */
const App = ({ dependencies }) => {
  const [runtime] = useState(() => createRuntime(dependencies));
  useAppLifecycle(runtime);

  return (
    <GestureHandlerRootView>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider>
        <DependenciesContext value={dependencies}>
          <RuntimeContext value={runtime}>
            <StoreProvider store={runtime.store}>
              <QueryClientProvider client={runtime.queryClient}>
                <ToastProvider>
                  <ErrorBoundary FallbackComponent={CrashScreen}>
                    <DoubleTapGuard>
                      <DialogProvider>
                        <RootNavigator />
                      </DialogProvider>
                    </DoubleTapGuard>
                  </ErrorBoundary>
                </ToastProvider>
              </QueryClientProvider>
            </StoreProvider>
          </RuntimeContext>
        </DependenciesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
