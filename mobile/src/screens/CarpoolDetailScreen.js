import { useEffect, useState } from 'react';
import { savedCarpool } from '../api/carpools';
import { onQueueChanged } from '../api/queue';
import LegList from '../components/carpools/LegList';
import IconButton from '../components/ui/IconButton';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useSession } from '../context/SessionContext';
import { useCarpool } from '../hooks/useCarpool';
import { useSocketEvent } from '../hooks/useSocketEvent';
import { t } from '../i18n';

export default function CarpoolDetailScreen({ navigation, route }) {
  const { isGuardian } = useSession();
  const { carpoolId } = route.params;
  const [withPast, setWithPast] = useState(false);
  const resource = useCarpool(carpoolId, { withPast, savedCopy: savedCarpool(carpoolId) });
  const { data, reload, setData } = resource;

  useEffect(() => onQueueChanged(() => void reload()), [reload]);
  useSocketEvent('leg:live', ({ legId, driverLocation }) =>
    setData(
      (last) =>
        last && {
          ...last,
          legs: last.legs.map((leg) => (leg.id === legId ? { ...leg, driverLocation } : leg)),
        },
    ),
  );

  const destination = data?.carpool.destination;
  return (
    <Screen
      title={data?.carpool.name ?? t('carpools.one')}
      subtitle={destination && t('carpools.to', { name: destination.name })}
      scroll={!data}
      action={
        isGuardian &&
        data && (
          <IconButton
            icon="options-outline"
            label={t('carpools.manage')}
            onPress={() => navigation.navigate('CarpoolForm', { carpoolId })}
          />
        )
      }
    >
      <Loaded resource={resource}>
        {(detail) => (
          <LegList {...detail} onChanged={reload} onShowPast={() => setWithPast(true)} />
        )}
      </Loaded>
    </Screen>
  );
}
