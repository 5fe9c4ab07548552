import LegTimesForm from '../components/carpools/LegTimesForm';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useCarpoolEntry } from '../hooks/useCarpoolEntry';
import { t } from '../i18n';

export default function LegFormScreen({ navigation, route }) {
  const { carpoolId, legId, eventId } = route.params;
  const resource = useCarpoolEntry(carpoolId, eventId ?? legId);
  return (
    <Screen
      title={t(legId ? 'rideForm.edit' : 'rideForm.add')}
      subtitle={resource.data?.carpool.name}
    >
      <Loaded resource={resource}>
        {({ carpool, legs }) => (
          <LegTimesForm
            carpool={carpool}
            leg={legs.find(({ id }) => id === legId)}
            onSaved={() => navigation.popTo('CarpoolDetail', { carpoolId })}
          />
        )}
      </Loaded>
    </Screen>
  );
}
