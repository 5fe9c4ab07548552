import { carpoolScreens } from './carpoolScreens';
import { childScreens } from './childScreens';
import { coreScreens } from './coreScreens';
import { pickupScreens } from './pickupScreens';
import { placeScreens } from './placeScreens';
import { scheduleScreens } from './scheduleScreens';
import { settingsScreens } from './settingsScreens';

/** Each entry is `{ name, component, path, states, tab? }`. */
export const allScreens = [
  ...coreScreens,
  ...carpoolScreens,
  ...childScreens,
  ...pickupScreens,
  ...placeScreens,
  ...scheduleScreens,
  ...settingsScreens,
];

export const HOME_ROUTES = {
  signedOut: 'Welcome',
  noFamily: 'CreateFamily',
  member: 'Tabs',
  child: 'Tabs',
  removed: 'DeviceRemoved',
};

/** The screens that exist in one state of the session. The home screen comes first. */
export function screensFor(status) {
  const screens = allScreens.filter(({ states }) => states.includes(status));
  const isHome = ({ name }) => name === HOME_ROUTES[status];
  const isTab = ({ tab }) => tab && HOME_ROUTES[status] === 'Tabs';
  return {
    tabs: screens.filter(isTab),
    stacked: screens.filter((screen) => !isTab(screen)).sort((a, b) => isHome(b) - isHome(a)),
  };
}
