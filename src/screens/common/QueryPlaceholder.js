import { ErrorView, LoadingView } from '../../components';

/** Stands in for a query's content: its error, its loading state, or else `children`. */
const QueryPlaceholder = ({ query, children }) => {
  if (query.isError) {
    return <ErrorView onRetry={query.refetch} />;
  }
  return query.isPending ? <LoadingView /> : children;
};

export default QueryPlaceholder;
