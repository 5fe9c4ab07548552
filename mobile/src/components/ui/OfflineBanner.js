import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import Banner from './Banner';

/** Says why the family's positions are greyed, when they are. */
export default function OfflineBanner() {
  const { offline, error, loaded, refreshFamily } = useFamily();
  if (!loaded) return null;
  if (offline) {
    return <Banner icon="cloud-offline" title={t('common.offline')} message={t('map.lastKnown')} />;
  }
  if (!error) return null;
  return (
    <Banner
      title={t('map.notUpdating')}
      message={error.message}
      action={{ label: t('common.retry'), onPress: refreshFamily }}
    />
  );
}
