import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  notifyManager,
  replaceEqualDeep,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { useState } from 'react';
import { LOCAL_QUERY_KEY } from '../store/queryCache';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 50;

// With the default timer, a scan's result would render before the draft that holds the bin.
notifyManager.setScheduler(queueMicrotask);

const flattenPages = ({ pages }) => pages.flat();

// React Query shares unchanged rows by index, so one new row at the top would
// re-render every row below it. This shares them by id.
const createRowCache = () => {
  const rowsById = new Map();
  return row => {
    rowsById.set(row.id, replaceEqualDeep(rowsById.get(row.id), row));
    return rowsById.get(row.id);
  };
};

// A screen under the top of the stack reads again only when it regains focus.
const useLocalQueryOptions = (name, input) => ({
  queryKey: [LOCAL_QUERY_KEY, name, input],
  subscribed: useIsFocused(),
  notifyOnChangeProps: ['data', 'status'],
});

/** Reads `service(runtime, input)`, and again after each local write or sync. */
export const useServiceQuery = (name, service, input) => {
  const runtime = useRuntime();
  return useQuery({
    ...useLocalQueryOptions(name, input),
    queryFn: () => service(runtime, input),
  });
};

/**
 * Like `useServiceQuery` for a service that also takes `limit` and `offset`.
 * `data` is the rows loaded so far; the previous rows stay while a new `input` loads.
 */
export const usePagedServiceQuery = (name, service, input) => {
  const runtime = useRuntime();
  const [getSharedRow] = useState(createRowCache);
  const query = useInfiniteQuery({
    ...useLocalQueryOptions(name, input),
    queryFn: async ({ pageParam }) => {
      const page = { limit: PAGE_SIZE, offset: pageParam };
      return (await service(runtime, { ...input, ...page })).map(getSharedRow);
    },
    structuralSharing: false,
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
  const { data, isPending, isError, refetch, hasNextPage, fetchNextPage } =
    query;
  const loadNextPage = async () => {
    if (!hasNextPage) {
      return;
    }
    const result = await fetchNextPage({ cancelRefetch: false });
    // During a refetch that call only awaits it, and a list reports its end once.
    if (result.hasNextPage && result.data.length === data.length) {
      await fetchNextPage({ cancelRefetch: false });
    }
  };
  return { data, isPending, isError, refetch, loadNextPage };
};
