import { useEffect } from 'react';
import { startApp, stopApp } from '../services/lifecycleService';
import { invalidateLocalQueries } from '../store/queryCache';
import { subscribeToForeground } from '../utils/subscribeToForeground';

/** Runs the app while mounted, and syncs when it returns from the background. */
export const useAppLifecycle = runtime => {
  useEffect(() => {
    startApp(runtime);
    const unsubscribe = subscribeToForeground(() => {
      // The date may have changed, which moves the seven-day chart.
      invalidateLocalQueries(runtime.queryClient);
      runtime.syncScheduler.handleForeground();
    });

    return () => {
      unsubscribe();
      stopApp(runtime);
    };
  }, [runtime]);
};
