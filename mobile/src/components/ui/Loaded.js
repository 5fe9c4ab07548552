import { t } from '../../i18n';
import Banner from './Banner';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/**
 * Shows a `useResource` result: a spinner, a failure with a retry, or `children(data)`. Controls
 * that follow it go in `below`, which waits for the result that would move them under a finger.
 */
export default function Loaded({ resource: { data, error, loading, reload }, below, children }) {
  if (loading) return <LoadingState />;
  const hasFailed = error && data === null;
  return (
    <>
      {error && !hasFailed && (
        <Banner
          icon={error.offline ? 'cloud-offline' : undefined}
          title={t(error.offline ? 'common.offline' : 'common.loadFailed')}
          message={t('common.mayBeOld')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {hasFailed ? <ErrorState error={error} onRetry={reload} /> : children(data)}
      {below}
    </>
  );
}
