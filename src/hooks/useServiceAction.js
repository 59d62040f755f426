import { MutationObserver } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useRuntime } from './useRuntime';

/**
 * Returns a stable function that runs `service(runtime, input)` as a mutation.
 * It never rejects: it resolves to `{isSuccess: true, ...result}` or
 * `{isSuccess: false, error}`. A failure also reaches `useActionFailure`, unless
 * `isErrorHandled` says that the caller shows it.
 */
export const useServiceAction = (service, { isErrorHandled = false } = {}) => {
  const runtime = useRuntime();
  return useCallback(
    async input => {
      // Unlike useMutation, this does not re-render the screen for each state of a scan.
      const observer = new MutationObserver(runtime.queryClient, {
        mutationFn: () => service(runtime, input),
        meta: { isErrorHandled },
      });
      try {
        return { isSuccess: true, ...(await observer.mutate()) };
      } catch (error) {
        return { isSuccess: false, error };
      } finally {
        observer.reset();
      }
    },
    [runtime, service, isErrorHandled],
  );
};

/** Calls `onFailure(error)` for each failed action whose caller does not show the error. */
export const useActionFailure = onFailure => {
  const { queryClient } = useRuntime();
  useEffect(
    () =>
      queryClient.getMutationCache().subscribe(({ action, mutation }) => {
        if (action?.type === 'error' && !mutation.meta.isErrorHandled) {
          onFailure(action.error);
        }
      }),
    [queryClient, onFailure],
  );
};
