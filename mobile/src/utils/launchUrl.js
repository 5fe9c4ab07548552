import { AppState, Linking } from 'react-native';

// iOS can start the app with no screen. A link that opens it later is then not its initial URL, and
// comes as an event before any screen is listening.
let openedBy = null;

Linking.addEventListener('url', ({ url }) => (openedBy = url));
AppState.addEventListener('change', (state) => {
  if (state === 'background') openedBy = null;
});

/** Resolves to the link that brought the app on screen, or to null. */
export async function readLaunchUrl() {
  return openedBy ?? Linking.getInitialURL();
}
