import { StyleSheet, View } from 'react-native';
import { useNearAddress } from '../../hooks/useNearAddress';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import { formatAgo } from '../../utils/format';
import MapCanvas from '../map/MapCanvas';
import DirectionsButton from '../region/DirectionsButton';
import Text from '../ui/Text';

/** Where the driver is going: on a map, in words, and in the phone's own maps app. */
export default function PickupTarget({ pickup, now }) {
  const { target, placeName, riderName, riderMemberId } = pickup;
  const address = useNearAddress(target);
  const pin = target.recordedAt
    ? { id: riderMemberId, title: riderName, caption: formatAgo(target.recordedAt, now) }
    : { id: pickup.id, title: placeName, icon: 'location' };

  return (
    <>
      <View style={styles.where}>
        <MapCanvas
          label={t('pickup.map', { name: riderName })}
          pins={[{ ...target, ...pin }]}
          style={styles.map}
        />
        {Boolean(address) && <Text>{t('pickup.meet', { address })}</Text>}
      </View>
      <DirectionsButton to={target} name={pin.title} />
    </>
  );
}

const styles = StyleSheet.create({
  // The map gives way to the address when that comes, so that the buttons below keep their place.
  where: { height: 230, gap: spacing.md },
  map: { flex: 1, borderRadius: radius.field },
});
