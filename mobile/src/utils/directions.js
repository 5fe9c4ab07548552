import { Linking, Platform } from 'react-native';

/** Hands a point to the phone's own maps app. No name goes with it. */
export function openDirections({ lat, lng }) {
  const point = `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${point}&dirflg=d`,
      android: `geo:${point}?q=${point}`,
      // A browser has no maps app of its own. On a phone, this link opens one if it is installed.
      default: `https://www.google.com/maps/dir/?api=1&destination=${point}`,
    }),
  );
}
