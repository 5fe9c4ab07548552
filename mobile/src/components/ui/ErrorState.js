import { useAction } from '../../hooks/useAction';
import { t } from '../../i18n';
import Banner from './Banner';
import EmptyState from './EmptyState';

/** `compact` is for a panel too short to show the button under a picture. */
export default function ErrorState({ error, onRetry, compact = false }) {
  const retry = useAction(onRetry, { inline: true });
  const Shape = compact ? Banner : EmptyState;
  return (
    <Shape
      icon={error.offline ? 'cloud-offline' : 'alert-circle'}
      tone={error.offline ? 'warning' : 'danger'}
      title={t(error.offline ? 'common.unreachable' : 'common.loadFailed')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: retry.run, busy: retry.busy, variant: 'plain' }}
    />
  );
}
