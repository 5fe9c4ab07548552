import { SECOND } from '@family/common/time';
import { StyleSheet, View } from 'react-native';
import { fetchLegEta } from '../../api/driving';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import { formatEta } from '../../utils/eta';
import { formatAgo } from '../../utils/format';
import Card from '../ui/Card';
import MapCanvas from '../map/MapCanvas';
import Text from '../ui/Text';

// A driver with no signal sends nothing, so the ETA is asked for again before it can grow old.
const ASK_AGAIN_MS = 30 * SECOND;

/** The driver's pin and ETA, for a rider's guardian during the leg's window. */
export default function DriverProgress({ leg, now, offline, tall }) {
  const { driverLocation: location, driverName: name } = leg;
  const marks = leg.riders.map(({ state }) => state);
  const { data, error } = useResource(() => fetchLegEta(leg.id), {
    key: leg.id,
    variant: [location?.recordedAt, marks, Math.floor(now / ASK_AGAIN_MS)].join(),
  });
  const {
    eta,
    place,
    reason = 'loading',
  } = offline || error ? { reason: 'offline' } : (data ?? {});
  const target =
    eta && (eta.target === 'destination' ? place.name : t(`rides.targets.${eta.target}`));

  return (
    <Card>
      <Text variant="heading">{t('rides.drivers.other.live', { name })}</Text>
      {location ? (
        <View style={[styles.progress, tall && styles.tall]}>
          {eta ? (
            <Text variant="row" tone="accent">
              {t('rides.eta', { target, eta: formatEta(eta.etaSec, eta.approximate) })}
            </Text>
          ) : (
            <Text tone="supporting">{t(`rides.noEta.${reason}`, { name })}</Text>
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
                muted: ['offline', 'poorPosition'].includes(reason),
              },
            ]}
            markers={place ? [{ ...place, id: 'target', label: target, icon: 'flag' }] : []}
            style={styles.map}
          />
        </View>
      ) : (
        <Text tone="supporting">
          {t(`rides.noEta.${reason === 'offline' ? reason : 'noPosition'}`, { name })}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The map gives way to a longer ETA, so that the legs below keep their place.
  progress: { height: 254, gap: spacing.md },
  tall: { height: 380 },
  map: { flex: 1, borderRadius: radius.field },
});
