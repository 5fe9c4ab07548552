import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/AppearanceContext';
import { useHasStreets } from '../../hooks/useHasStreets';
import { useLatest } from '../../hooks/useLatest';
import { t } from '../../i18n';
import { metresAcross } from './geometry';
import MapNotice from './MapNotice';
import MapPin from './MapPin';
import { pinFrame } from './pinLayout';
import PlaceName from './PlaceName';
import PlainMarker from './PlainMarker';
import ScaleBar from './ScaleBar';
import { sceneOf } from './scene';
import { streetStyle } from './streetStyle';
import { useAutoFit } from './useAutoFit';
import { useWebMap } from './useWebMap';
import WebMarker from './WebMarker';
import { webStyle } from './webStyle';

const WORLD_PIXELS_AT_ZOOM_0 = 512;
const LEAST_FIT_PIXELS = 48;
const GLIDE_MS = 600;

export default function MapCanvas({ label, onPick, fitKey, insets: covered, style, ...content }) {
  const insets = { top: 0, bottom: 0, ...covered };
  const { colors } = useAppearance();
  const container = useRef(null);
  const hasFitted = useRef(false);
  const { view, failed } = useWebMap(container, label);
  const streets = useHasStreets() ? streetStyle(colors.map) : null;
  const [camera, setCamera] = useState(null);
  const [size, setSize] = useState(null);
  const { pins, discs, lines, markers, names, targets, margins } = sceneOf(content, colors, camera);

  const noteUserMove = useAutoFit({
    // A screen that is covered by another has no size.
    ready: Boolean(view) && size?.height > 0,
    targets,
    fitKey,
    follow: !onPick,
    layout: [size, insets],
    fit({ west, south, east, north }) {
      const padding = paddingWithin(size.height, insets, margins);
      view.map.resize();
      view.map.fitBounds([west, south, east, north], {
        padding,
        linear: true,
        duration: hasFitted.current ? GLIDE_MS : 0,
      });
      hasFitted.current = targets.length > 0;
    },
  });

  const pick = useLatest(({ lngLat }) =>
    onPick?.(
      { lat: lngLat.lat, lng: lngLat.wrap().lng },
      cameraOf(view.map, insets.top, insets.bottom),
    ),
  );
  useEffect(() => {
    if (!view) return undefined;
    const { map } = view;
    const measure = () => setCamera(cameraOf(map, insets.top, insets.bottom));
    const subscriptions = [
      map.on('click', pick),
      map.on('movestart', ({ originalEvent }) => originalEvent && noteUserMove()),
      map.on('wheel', noteUserMove),
      map.on('moveend', measure),
    ];
    measure();
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [view, pick, noteUserMove, insets.top, insets.bottom]);

  const mapStyle = JSON.stringify(webStyle(colors, streets, discs, lines));
  useEffect(() => {
    view?.map.setStyle(JSON.parse(mapStyle));
  }, [view, mapStyle]);

  useEffect(() => {
    const credit = view?.map.getContainer().querySelector('.maplibregl-ctrl-bottom-right');
    credit?.style.setProperty('bottom', `${insets.bottom}px`);
  }, [view, insets.bottom]);

  return (
    <View
      testID="map"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.frame, { backgroundColor: colors.map.land }, style]}
    >
      <View ref={container} style={styles.map} />
      {view &&
        markers.map((marker) => (
          <WebMarker key={marker.id} view={view} lat={marker.lat} lng={marker.lng}>
            <PlainMarker marker={marker} />
          </WebMarker>
        ))}
      {view &&
        names.map(({ id, lat, lng, name, shift, zIndex }) => (
          <WebMarker key={id} view={view} lat={lat} lng={lng} zIndex={zIndex}>
            <PlaceName name={name} shift={shift} />
          </WebMarker>
        ))}
      {view &&
        pins.map((pin) => (
          <WebMarker
            key={pin.id}
            view={view}
            lat={pin.lat}
            lng={pin.lng}
            shift={pinFrame(pin.slot).shift}
            zIndex={pin.zIndex}
          >
            <MapPin pin={pin} />
          </WebMarker>
        ))}
      {camera && <ScaleBar metresPerPixel={camera.metresPerPixel} bottom={insets.bottom} />}
      {failed && <MapNotice message={t('map.cannotDraw')} insets={insets} />}
    </View>
  );
}

/** The part of the map that is not covered. */
function cameraOf(map, top, bottom) {
  const { clientWidth: width, clientHeight } = map.getContainer();
  const height = clientHeight - top - bottom;
  const { lat, lng } = map.unproject([width / 2, top + height / 2]);
  const degreesPerPixel = 360 / (WORLD_PIXELS_AT_ZOOM_0 * 2 ** map.getZoom());
  return { lat, lng, width, height, metresPerPixel: metresAcross(degreesPerPixel, lat) };
}

// MapLibre refuses to fit when the padding leaves no room, as it can on a small screen.
function paddingWithin(height, insets, margins) {
  const top = insets.top + margins.top;
  const bottom = insets.bottom + margins.bottom;
  const squeeze = Math.min(1, Math.max(0, height - LEAST_FIT_PIXELS) / (top + bottom));
  return { ...margins, top: top * squeeze, bottom: bottom * squeeze };
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  map: { flex: 1 },
});
