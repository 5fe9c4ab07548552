import { fetchOwnStop } from '../api/driving';
import StopEditor from '../components/driving/StopEditor';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';

export default function StopFormScreen({ route }) {
  const { carpoolId } = route.params;
  const resource = useResource(() => fetchOwnStop(carpoolId), { key: carpoolId });
  if (resource.data) return <StopEditor carpoolId={carpoolId} stop={resource.data.stop} />;
  return (
    <Screen title={t('ownStop.title')}>
      <Loaded resource={resource} />
    </Screen>
  );
}
