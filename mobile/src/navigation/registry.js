import { accountScreens } from './accountScreens';
import { alertScreens } from './alertScreens';
import { carpoolScreens } from './carpoolScreens';
import { childScreens } from './childScreens';
import { drivingScreens } from './drivingScreens';
import { familyScreens } from './familyScreens';
import { mapScreens } from './mapScreens';
import { pickupScreens } from './pickupScreens';
import { placeScreens } from './placeScreens';
import { scheduleScreens } from './scheduleScreens';
import { visibilityScreens } from './visibilityScreens';

/** Each entry is `{ name, component, path, states, tab? }`. The first tab is where the app opens. */
export const allScreens = [
  ...mapScreens,
  ...accountScreens,
  ...alertScreens,
  ...carpoolScreens,
  ...childScreens,
  ...drivingScreens,
  ...familyScreens,
  ...pickupScreens,
  ...placeScreens,
  ...scheduleScreens,
  ...visibilityScreens,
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
