import ErrorState from './ErrorState';
import LoadingState from './LoadingState';
import OutdatedBanner from './OutdatedBanner';

/**
 * Shows a `useResource` result: a spinner, a failure with a retry, or `children(data)`. Controls
 * that follow it go in `below`, which waits for the result that would move them under a finger.
 */
export default function Loaded({ resource: { data, error, loading, reload }, below, children }) {
  if (loading) return <LoadingState />;
  const hasFailed = error && data === null;
  return (
    <>
      {error && !hasFailed && <OutdatedBanner error={error} onRetry={reload} />}
      {hasFailed ? <ErrorState error={error} onRetry={reload} /> : children(data)}
      {below}
    </>
  );
}
