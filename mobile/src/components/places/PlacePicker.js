import { PLACE_RADIUS_M } from '@family/common/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useFamily } from '../../context/FamilyContext';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import AddressSearch from '../region/AddressSearch';
import Button from '../ui/Button';
import FieldError from '../ui/FieldError';
import MapCanvas from '../map/MapCanvas';
import Text from '../ui/Text';

/** Sets the place form's `lat` and `lng`, from an address, a tap on the map or the user's pin. */
export default function PlacePicker({ form }) {
  const { colors } = useAppearance();
  const { me, members, places } = useFamily();
  const [jumps, setJumps] = useState(0);
  const { name, lat, lng, radiusM } = form.values;
  const hasPoint = lat !== null;
  const somewhereKnown = me?.location ?? places[0] ?? members.find((one) => one.location)?.location;

  function pick(point) {
    form.set('lat', point.lat);
    form.set('lng', point.lng);
  }

  function jumpTo(point) {
    pick(point);
    setJumps(jumps + 1);
  }

  return (
    <>
      <AddressSearch onChoose={jumpTo} />
      <View
        style={[
          styles.frame,
          { borderColor: form.errors.lat ? colors.danger : colors.fieldBorder },
        ]}
      >
        <MapCanvas
          label={t('placeForm.map')}
          circles={hasPoint ? [{ id: 'chosen', name, lat, lng, radiusM: drawable(radiusM) }] : []}
          center={somewhereKnown}
          fitKey={jumps}
          onPick={pick}
          style={styles.map}
        />
      </View>
      <View style={styles.below}>
        <View style={styles.hint}>
          {form.errors.lat ? (
            <FieldError message={t('placeForm.pointMissing')} />
          ) : (
            <Text variant="supporting">
              {t(hasPoint ? 'placeForm.moveHint' : 'placeForm.pickHint')}
            </Text>
          )}
        </View>
        {me?.location && (
          <Button
            compact
            variant="link"
            label={t('placeForm.useMyPosition')}
            onPress={() => jumpTo(me.location)}
          />
        )}
      </View>
    </>
  );
}

/** The circle keeps to the allowed sizes while a radius is half typed. */
function drawable(typedRadius) {
  const { min, max, usual } = PLACE_RADIUS_M;
  return Math.min(max, Math.max(min, Number(typedRadius) || usual));
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderWidth: 1, overflow: 'hidden' },
  map: { height: 240 },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
