import { t } from '../i18n';
import Banner from './Banner';
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

/** Shows a `useResource` result: a spinner, a failure with a retry, or `children(data)`. */
export default function Loaded({ resource: { data, error, loading, reload }, children }) {
  if (loading) return <LoadingState />;
  if (error && data === null) return <ErrorState error={error} onRetry={reload} />;
  return (
    <>
      {error && (
        <Banner
          icon={error.offline ? 'cloud-offline' : undefined}
          title={t(error.offline ? 'common.offline' : 'common.loadFailed')}
          message={t('common.mayBeOld')}
          action={{ label: t('common.retry'), onPress: reload }}
        />
      )}
      {children(data)}
    </>
  );
}
