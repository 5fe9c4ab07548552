import { isUsableFix } from '@family/common/arrivals';
import { PLACE_RADIUS_M } from '@family/common/limits';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { fetchRegionMiddle } from '../../api/region';
import { useAppearance } from '../../context/AppearanceContext';
import { useFamily } from '../../context/FamilyContext';
import { useOwnPosition } from '../../hooks/useOwnPosition';
import { useResource } from '../../hooks/useResource';
import { t } from '../../i18n';
import { radius, spacing } from '../../theme';
import AddressSearch from '../region/AddressSearch';
import Button from '../ui/Button';
import FieldError from '../ui/FieldError';
import LoadingState from '../ui/LoadingState';
import MapCanvas from '../map/MapCanvas';
import Text from '../ui/Text';
import WhereToStart from './WhereToStart';

// On a map that is further out than this, a fingertip covers a whole neighbourhood.
const COARSEST_PICK_M_PER_PIXEL = 20;
const FINGERTIP_PIXELS = 12;
const MAP_HEIGHT = 240;

/**
 * Sets a form's `lat` and `lng` from an address, a tap on the map or the user's position, and tells
 * `onPicked`. With `exact`, the point is drawn as a marker and not as a circle.
 */
export default function PlacePicker({ form, exact, onPicked }) {
  const { colors } = useAppearance();
  const { me, members, places } = useFamily();
  const region = useResource(fetchRegionMiddle);
  const [view, setView] = useState({ fitKey: 0 });
  const ownPosition = useOwnPosition((fix) =>
    isUsableFix(fix) ? jumpTo(fix) : zoomTo(fix, fix.accuracyM),
  );
  const { name, lat, lng, radiusM } = form.values;
  const hasPoint = lat !== null;
  const nearFamily = me?.location ?? places[0] ?? members.find((one) => one.location)?.location;
  const center = nearFamily ?? region.data;
  const showsMap = hasPoint || Boolean(center) || view.fitKey > 0;
  const isZoomingIn = Boolean(view.focus) || (!hasPoint && !nearFamily);
  const usualHint = hasPoint ? 'placeForm.moveHint' : 'placeForm.pickHint';
  const chosen = { id: 'chosen', lat, lng };
  const drawn = exact
    ? { markers: [{ ...chosen, label: t('placeForm.chosenPoint'), icon: 'flag' }] }
    : { circles: [{ ...chosen, name, radiusM: drawable(radiusM) }] };

  function refit(focus) {
    setView(({ fitKey }) => ({ fitKey: fitKey + 1, focus }));
  }

  function zoomTo(point, radiusM) {
    refit([{ ...point, radiusM }]);
  }

  function pick(point) {
    form.set('lat', point.lat);
    form.set('lng', point.lng);
    setView(({ fitKey }) => ({ fitKey }));
    onPicked?.(point);
  }

  function jumpTo(point) {
    pick(point);
    refit();
  }

  function tap(point, camera) {
    const metresPerPixel = camera?.metresPerPixel ?? 0;
    if (metresPerPixel <= COARSEST_PICK_M_PER_PIXEL) pick(point);
    else zoomTo(point, metresPerPixel * FINGERTIP_PIXELS);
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
        {showsMap && (
          <MapCanvas
            label={t('placeForm.map')}
            {...(hasPoint && drawn)}
            focus={view.focus}
            center={center}
            fitKey={view.fitKey}
            onPick={tap}
            style={styles.map}
          />
        )}
        {!showsMap && region.loading && <LoadingState />}
        {!showsMap && !region.loading && (
          <WhereToStart ownPosition={ownPosition} onOpenMap={() => refit()} />
        )}
      </View>
      {Boolean(form.errors.lat) && <FieldError message={t('placeForm.pointMissing')} />}
      {showsMap && (
        <View style={styles.below}>
          <Text variant="supporting" style={styles.hint}>
            {t(isZoomingIn ? 'placeForm.zoomHint' : usualHint)}
          </Text>
          <Button
            compact
            variant="link"
            label={t('placeForm.useMyPosition')}
            busy={ownPosition.busy}
            onPress={ownPosition.run}
          />
        </View>
      )}
    </>
  );
}

/** The circle keeps to the allowed sizes while a radius is half typed. */
function drawable(typedRadius) {
  const { min, max, usual } = PLACE_RADIUS_M;
  return Math.min(max, Math.max(min, Number(typedRadius) || usual));
}

const styles = StyleSheet.create({
  frame: {
    minHeight: MAP_HEIGHT,
    justifyContent: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  map: { height: MAP_HEIGHT },
  below: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  hint: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
});
