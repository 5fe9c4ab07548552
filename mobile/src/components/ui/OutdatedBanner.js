import { t } from '../../i18n';
import Banner from './Banner';

/** Stands above data that could not be brought up to date. */
export default function OutdatedBanner({ error, onRetry }) {
  return (
    <Banner
      icon={error.offline ? 'cloud-offline' : undefined}
      title={t(error.offline ? 'common.offline' : 'common.loadFailed')}
      message={t('common.mayBeOld')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
