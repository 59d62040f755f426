import { useIsFocused } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
} from '@tanstack/react-query';
import { LOCAL_QUERY_KEY } from '../store/queryCache';
import { useRuntime } from './useRuntime';

const PAGE_SIZE = 50;

const flattenPages = ({ pages }) => pages.flat();

// A screen under the top of the stack reads again only when it regains focus.
const useLocalQueryOptions = (name, input) => ({
  queryKey: [LOCAL_QUERY_KEY, name, input],
  subscribed: useIsFocused(),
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
  const query = useInfiniteQuery({
    ...useLocalQueryOptions(name, input),
    queryFn: ({ pageParam }) =>
      service(runtime, { ...input, limit: PAGE_SIZE, offset: pageParam }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    placeholderData: keepPreviousData,
    select: flattenPages,
  });
  const { data, isPending, isError, refetch, hasNextPage, fetchNextPage } =
    query;
  const loadNextPage = () => {
    if (hasNextPage) {
      fetchNextPage({ cancelRefetch: false });
    }
  };
  return { data, isPending, isError, refetch, loadNextPage };
};
