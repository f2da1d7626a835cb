import ErrorState from './ErrorState';
import ListSkeleton from './ListSkeleton';

/** Calls `children` with the query's data, or shows its loading, error or offline state. */
export default function QueryView({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.fetchStatus === 'paused')
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  return <ListSkeleton />;
}
