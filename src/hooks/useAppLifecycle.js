import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startApp, stopApp } from '../services/lifecycleService';
import { invalidateLocalQueries } from '../store/queryCache';

/** Runs the app while mounted, and syncs when it returns from the background. */
export const useAppLifecycle = runtime => {
  useEffect(() => {
    startApp(runtime);

    // The iOS NFC sheet makes the app 'inactive' and then 'active' again;
    // only a return from 'background' counts as coming to the foreground.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'background') {
        wasInBackground = true;
      } else if (appState === 'active' && wasInBackground) {
        wasInBackground = false;
        // The date may have changed, which moves the seven-day chart.
        invalidateLocalQueries(runtime.queryClient);
        runtime.syncScheduler.handleForeground();
      }
    });

    return () => {
      subscription.remove();
      stopApp(runtime);
    };
  }, [runtime]);
};
