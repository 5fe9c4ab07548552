import Constants from 'expo-constants';
import { useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, Polyline } from 'react-native-maps';
import { useAppearance } from '../../context/AppearanceContext';
import { t } from '../../i18n';
import { tint } from '../../theme';
import { metresAcross } from './geometry';
import MapNotice from './MapNotice';
import MapPin from './MapPin';
import { pinFrame } from './pinLayout';
import PlaceName from './PlaceName';
import PlainMarker from './PlainMarker';
import ScaleBar from './ScaleBar';
import { PATH_WIDTH, sceneOf } from './scene';
import { useAutoFit } from './useAutoFit';

const CENTRED = { x: 0.5, y: 0.5 };
// The provider's logo has to stay visible, and sits in the corner below the scale.
const LOGO_HEIGHT = 28;

/**
 * Draws a map with the phone's own provider. MapCanvas.web.js does the same in a browser.
 *
 * - `pins`: `{ id, lat, lng, title, caption?, accuracyM?, batteryPct?, icon?, tone?, muted?,
 *   status?, accessibilityLabel?, onPress? }`
 * - `circles`: `{ id, lat, lng, radiusM, name? }`
 * - `markers`: `{ id, lat, lng, label, text?, icon?, tone? }`
 * - `path`: a line through `{ lat, lng }` points. `paths` takes several `{ points, dashed? }`.
 * - The view fits `focus`, or else all that is drawn, or else `center`. It follows them until
 *   the user moves it, and fits again when `fitKey` changes. With `onPick` it does not follow.
 * - `onPick(point, camera)` reports a tap. The camera's `metresPerPixel` says how exact it can be.
 * - `insets`: `{ top, bottom }`, the parts that the screen covers.
 * - `coveredCorner`: `{ width, height }` at the lower right, which labels keep clear of.
 */
export default function MapCanvas({ label, onPick, fitKey, insets: covered, style, ...content }) {
  const insets = { top: 0, bottom: 0, ...covered };
  const { colors, isDark } = useAppearance();
  const map = useRef(null);
  const [native, setNative] = useState({ isDark, ready: false });
  if (native.isDark !== isDark) setNative({ isDark, ready: false });
  const { ready } = native;
  const [size, setSize] = useState(null);
  const [region, setRegion] = useState(null);
  const camera = cameraOf(region, size, insets);
  const { pins, discs, lines, markers, names, targets, margins } = sceneOf(content, colors, camera);

  const noteUserMove = useAutoFit({
    ready: ready && size?.width > 0,
    targets,
    fitKey,
    follow: !onPick,
    layout: [size, insets],
    fit({ west, south, east, north }) {
      const corners = [
        coordinateOf({ lat: south, lng: west }),
        coordinateOf({ lat: north, lng: east }),
      ];
      map.current.fitToCoordinates(corners, { edgePadding: margins, animated: true });
    },
  });

  function pick({ nativeEvent: { coordinate } }) {
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude }, camera);
  }

  if (Platform.OS === 'android' && Constants.expoConfig?.extra?.lacksAndroidMapsKey) {
    return (
      <View testID="map" style={[styles.frame, { backgroundColor: colors.map.land }, style]}>
        <MapNotice message={t('map.noKey')} insets={insets} />
      </View>
    );
  }

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={[styles.frame, style]}
    >
      <MapView
        ref={map}
        // Google's map takes its colour scheme only when it is created.
        key={isDark}
        aria-label={label}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        // On Android, padding a map that is laid out but not yet ready throws in native code.
        mapPadding={ready ? { ...insets, left: 0, right: 0 } : undefined}
        initialRegion={region ?? undefined}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setNative({ isDark, ready: true })}
        onRegionChangeComplete={(shown) => setRegion(shown)}
        onTouchMove={noteUserMove}
        onPanDrag={noteUserMove}
        onPress={pick}
        onPoiClick={pick}
        style={StyleSheet.absoluteFill}
      >
        {discs.map((disc) => (
          <Circle
            key={disc.key}
            center={coordinateOf(disc)}
            radius={disc.radiusM}
            fillColor={tint(disc.color, 'strong')}
            strokeColor={disc.color}
            strokeWidth={disc.outline}
          />
        ))}
        {lines.map(({ points, dashed }, index) => (
          <Polyline
            key={index}
            coordinates={points.map(coordinateOf)}
            strokeColor={colors.info}
            strokeWidth={PATH_WIDTH}
            lineDashPattern={dashed ? [PATH_WIDTH, 2 * PATH_WIDTH] : undefined}
          />
        ))}
        {markers.map((marker) => (
          <Marker
            key={marker.id}
            coordinate={coordinateOf(marker)}
            anchor={CENTRED}
            accessibilityLabel={marker.label}
            tappable={false}
          >
            <PlainMarker marker={marker} />
          </Marker>
        ))}
        {names.map((circle) => (
          <Marker
            key={circle.id}
            coordinate={coordinateOf(circle)}
            anchor={CENTRED}
            tappable={false}
          >
            <PlaceName name={circle.name} shift={circle.shift} />
          </Marker>
        ))}
        {pins.map(({ onPress, ...pin }) => (
          <Marker
            key={pin.id}
            coordinate={coordinateOf(pin)}
            zIndex={pin.zIndex}
            accessibilityLabel={pin.accessibilityLabel ?? pin.title}
            onPress={() => onPress?.()}
            {...standOnDot(pin)}
          >
            <MapPin pin={pin} />
          </Marker>
        ))}
      </MapView>
      {camera && (
        <ScaleBar metresPerPixel={camera.metresPerPixel} bottom={insets.bottom + LOGO_HEIGHT} />
      )}
    </View>
  );
}

/** The part of the map that is not covered, or null until it is known. */
function cameraOf(region, size, { top, bottom }) {
  if (!region?.longitudeDelta || !size?.width) return null;
  const { latitude: lat, longitude: lng, longitudeDelta } = region;
  const metresPerPixel = metresAcross(Math.abs(longitudeDelta), lat) / size.width;
  return { lat, lng, metresPerPixel, width: size.width, height: size.height - top - bottom };
}

function coordinateOf({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

// Google's map reads `anchor`, and Apple's `centerOffset`.
function standOnDot({ slot }) {
  const { width, height, dotX, dotY, shift } = pinFrame(slot);
  return { anchor: { x: dotX / width, y: dotY / height }, centerOffset: shift };
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
