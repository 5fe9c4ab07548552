import { fetchOwnStop } from '../api/driving';
import StopEditor from '../components/driving/StopEditor';
import FamilyLoaded from '../components/family/FamilyLoaded';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useFamily } from '../context/FamilyContext';
import { useResource } from '../hooks/useResource';
import { t } from '../i18n';

export default function StopFormScreen({ route }) {
  const { carpoolId } = route.params;
  const resource = useResource(() => fetchOwnStop(carpoolId), {
    key: carpoolId,
    events: ['carpool:changed'],
  });
  // The picker offers the member's own position, which would move the fields if it came later.
  const { loaded } = useFamily();
  if (resource.data && loaded)
    return <StopEditor carpoolId={carpoolId} stop={resource.data.stop} />;
  return (
    <Screen title={t('ownStop.title')}>
      <Loaded resource={resource}>{() => <FamilyLoaded />}</Loaded>
    </Screen>
  );
}
