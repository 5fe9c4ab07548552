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

// On a map that is further out than this, a fingertip covers a whole neighbourhood.
const COARSEST_PICK_M_PER_PIXEL = 20;
const FINGERTIP_PIXELS = 12;

/**
 * Sets a form's `lat` and `lng` from an address, a tap on the map or the user's pin, and tells
 * `onPicked`. With `exact`, the point is drawn as a marker and not as a circle.
 */
export default function PlacePicker({ form, exact, onPicked }) {
  const { colors } = useAppearance();
  const { me, members, places } = useFamily();
  const [view, setView] = useState({ fitKey: 0 });
  const { name, lat, lng, radiusM } = form.values;
  const hasPoint = lat !== null;
  const somewhereKnown = me?.location ?? places[0] ?? members.find((one) => one.location)?.location;
  const isZoomingIn = Boolean(view.focus) || (!hasPoint && !somewhereKnown);
  const usualHint = hasPoint ? 'placeForm.moveHint' : 'placeForm.pickHint';
  const chosen = { id: 'chosen', lat, lng };
  const drawn = exact
    ? { markers: [{ ...chosen, label: t('placeForm.chosenPoint'), icon: 'flag' }] }
    : { circles: [{ ...chosen, name, radiusM: drawable(radiusM) }] };

  function pick(point, fitKey) {
    form.set('lat', point.lat);
    form.set('lng', point.lng);
    setView({ fitKey });
    onPicked?.(point);
  }

  const jumpTo = (point) => pick(point, view.fitKey + 1);

  function tap(point, camera) {
    const metresPerPixel = camera?.metresPerPixel ?? 0;
    if (metresPerPixel <= COARSEST_PICK_M_PER_PIXEL) return pick(point, view.fitKey);
    const around = { ...point, radiusM: metresPerPixel * FINGERTIP_PIXELS };
    setView({ fitKey: view.fitKey + 1, focus: [around] });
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
          {...(hasPoint && drawn)}
          focus={view.focus}
          center={somewhereKnown}
          fitKey={view.fitKey}
          onPick={tap}
          style={styles.map}
        />
      </View>
      <View style={styles.below}>
        <View style={styles.hint}>
          {form.errors.lat ? (
            <FieldError message={t('placeForm.pointMissing')} />
          ) : (
            <Text variant="supporting">{t(isZoomingIn ? 'placeForm.zoomHint' : usualHint)}</Text>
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
