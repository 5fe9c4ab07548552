import { StyleSheet, View } from 'react-native';
import { fetchLegEta } from '../../api/carpools';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import { formatEta } from '../../utils/eta';
import { formatAgo } from '../../utils/format';
import Card from '../ui/Card';
import MapCanvas from '../map/MapCanvas';
import Text from '../ui/Text';

/** The driver's pin and ETA, for a rider's guardian during the leg's window. */
export default function DriverProgress({ leg, carpool, now, offline }) {
  const { driverLocation: location, driverName: name } = leg;
  const { data: eta } = useResource(() => fetchLegEta(leg.id), {
    key: leg.id,
    events: ['leg:live'],
  });
  const target = eta?.target === 'destination' ? carpool.destination?.name : t('legs.you');
  return (
    <Card>
      <Text variant="heading">{t('legs.theirs.live', { name })}</Text>
      {location ? (
        <View style={styles.progress}>
          {eta && !offline ? (
            <Text tone="accent">
              {t('legs.eta', { target, eta: formatEta(eta.etaSec, eta.approximate) })}
            </Text>
          ) : (
            <Text tone="supporting">{t('legs.noEta')}</Text>
          )}
          <MapCanvas
            label={t('member.map', { name })}
            pins={[
              {
                ...location,
                id: leg.driverMemberId,
                title: name,
                icon: 'car',
                caption: formatAgo(location.recordedAt, now),
                muted: offline,
              },
            ]}
            style={styles.map}
          />
        </View>
      ) : (
        <Text tone="supporting">{t('legs.noPosition', { name })}</Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The map gives way to a longer ETA, so that the legs below keep their place.
  progress: { height: 254, gap: spacing.md },
  map: { flex: 1, borderRadius: radius.field },
});
