import QueryPlaceholder from './QueryPlaceholder';

/** Returns the `listProps` that show a paged query, with `emptyView` for no rows. */
export const getPagedListProps = (query, { renderItem, emptyView }) => ({
  data: query.isError ? [] : (query.data ?? []),
  renderItem,
  onEndReached: query.loadNextPage,
  emptyView: <QueryPlaceholder query={query}>{emptyView}</QueryPlaceholder>,
});
