import LegTimesForm from '../components/carpools/LegTimesForm';
import Loaded from '../components/ui/Loaded';
import Screen from '../components/ui/Screen';
import { useCarpool } from '../hooks/useCarpool';
import { t } from '../i18n';

export default function LegFormScreen({ navigation, route }) {
  const { carpoolId, legId } = route.params;
  const resource = useCarpool(carpoolId);
  return (
    <Screen title={t(legId ? 'legs.edit' : 'legs.add')} subtitle={resource.data?.carpool.name}>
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
