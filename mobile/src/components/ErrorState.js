import { useAction } from '../hooks/useAction';
import { t } from '../i18n';
import EmptyState from './EmptyState';

export default function ErrorState({ error, onRetry }) {
  const retry = useAction(onRetry, { inline: true });
  return (
    <EmptyState
      icon={error.offline ? 'cloud-offline' : 'alert-circle'}
      tone={error.offline ? 'warning' : 'danger'}
      title={t(error.offline ? 'common.unreachable' : 'common.loadFailed')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: retry.run, busy: retry.busy, variant: 'plain' }}
    />
  );
}
