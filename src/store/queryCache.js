import { QueryClient } from '@tanstack/react-query';

/** The first key element of every query that reads the local database. */
export const LOCAL_QUERY_KEY = 'local';

/** Creates a query client that also runs offline and leaves retries to the sync scheduler. */
export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      // gcTime 0 keeps no variables, such as a password, after a mutation ends.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });

/** Marks every local query stale, and resolves when the visible ones are read again. */
export const invalidateLocalQueries = queryClient =>
  queryClient.invalidateQueries({ queryKey: [LOCAL_QUERY_KEY] });
