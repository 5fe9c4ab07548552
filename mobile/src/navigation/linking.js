import { Platform } from 'react-native';
import { readLaunchUrl } from '../utils/launchUrl';
import { APP_SCHEME, WEB_FOLDER } from '../utils/links';
import { HOME_ROUTES, screensFor } from './registry';

/** A link opens only a screen of the present state, with that state's home screen beneath it. */
export function linkingFor(status) {
  const { tabs, stacked } = screensFor(status);
  return {
    prefixes: [APP_SCHEME],
    getInitialURL: readLaunchUrl,
    config: {
      path: Platform.OS === 'web' ? WEB_FOLDER : undefined,
      initialRouteName: HOME_ROUTES[status],
      screens: { ...pathsOf(stacked), Tabs: { screens: pathsOf(tabs) } },
    },
  };
}

function pathsOf(screens) {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}
