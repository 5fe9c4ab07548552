/** @jest-environment ./test/support/withBackend.mjs */
import { getStateFromPath } from '@react-navigation/native';
import { screen, waitFor, within } from '@testing-library/react-native';
import { allScreens } from '../src/navigation/registry';
import { openApp, tour } from './support/app';

const LINKS = { screens: Object.fromEntries(allScreens.map(({ name, path }) => [name, path])) };
// An empty path opens the home screen, which is the map for anyone who is in a family.
const OTHER_HOMES = { welcome: 'Welcome', 'create-family': 'CreateFamily' };

const REFUSED_TOKEN = {
  as: { deviceToken: 'refused' },
  path: '',
  shows: 'This device was removed',
  screen: 'DeviceRemoved',
};

function screenOf(stopName, stop) {
  if (stop.screen) return stop.screen;
  if (stop.path === '') return OTHER_HOMES[stopName] ?? 'Map';
  return getStateFromPath(stop.path, LINKS).routes[0].name;
}

// A stop with `open` needs a browser to reach it.
const ROWS = Object.entries({ ...tour, 'refused-token': REFUSED_TOKEN })
  .filter(([, stop]) => !stop.open && !stop.browserOnly)
  .map(([stopName, stop]) => [screenOf(stopName, stop), stopName, stop]);

test('every screen has a stop on the tour', () => {
  expect(new Set(ROWS.map(([name]) => name))).toEqual(new Set(allScreens.map(({ name }) => name)));
});

test.each(ROWS)('%s opens at the stop %s', async (name, _, { as, path, shows, showsOnPhone }) => {
  const { component } = allScreens.find((entry) => entry.name === name);
  await openApp({ as, path });
  await waitFor(() => {
    const opened = within(screen.UNSAFE_getByType(component));
    expect(opened.getAllByText(showsOnPhone ?? shows, { exact: false })[0]).toBeVisible();
  });
});
