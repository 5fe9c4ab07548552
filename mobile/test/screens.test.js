/** @jest-environment ./test/support/withBackend.mjs */
import { DAY, toIso } from '@family/common/time';
import { screen, waitFor, within } from '@testing-library/react-native';
import { allScreens } from '../src/navigation/registry';
import { openApp, tour } from './support/app';

const dana = tour.map.as;
const mia = tour['child-map'].as;
const [from, until] = [-DAY, DAY].map((offset) => toIso(Date.now() + offset));

/** The screen, what it is opened on, and `{ as, path, shows }`: who opens which link, to see what. */
const ROWS = [
  ['Welcome', 'signed out', tour.welcome],
  ['SignIn', 'signed out', tour['sign-in']],
  ['LinkDevice', 'signed out', { ...tour['link-device'], shows: 'Or paste the link' }],
  ['CreateFamily', 'a new account', tour['create-family']],
  ['Invite', 'an open invite', tour.invite],
  ['Map', 'a guardian alone', tour['map-empty']],
  ['Map', 'a family', tour.map],
  ['MemberDetail', 'a child at school', tour.member],
  ['AddMember', 'a guardian', tour['add-member']],
  ['AddChild', 'a guardian', tour['add-child']],
  ['EditChild', 'a child', { as: dana, path: `members/${mia.id}/edit`, shows: 'Birth year' }],
  ['Consent', 'a new child', { ...tour.consent, shows: 'Because Zoe is under 13' }],
  ['DeviceSetup', 'a linked child', tour['device-setup']],
  ['ChildData', 'a child', { ...tour['child-data'], shows: 'Consent records' }],
  [
    'ChildDay',
    'a school day',
    {
      as: dana,
      path: `members/${mia.id}/day?from=${from}&until=${until}`,
      shows: 'Arrived at School',
    },
  ],
  ['Alerts', 'an arrival', tour.alerts],
  ['Places', 'three places', tour.places],
  ['PlaceForm', 'the school', tour.place],
  ['Carpools', 'no carpools', tour['carpools-empty']],
  ['Carpools', 'one carpool', tour.carpools],
  ['CarpoolDetail', 'six legs', tour.carpool],
  ['CarpoolForm', 'two families', tour['carpool-form']],
  ['LegForm', 'a new leg', tour.leg],
  ['ImportSchedule', 'a carpool', tour.import],
  ['Settings', 'a guardian', tour.settings],
  ['Password', 'a guardian', tour.password],
  ['DeleteAccount', 'a guardian', tour['delete-account']],
  ['OnMyWay', 'a pickup under way', tour['on-my-way']],
  ['Visibility', 'a teen', tour.visibility],
  ['Map', 'a child being picked up', tour['child-map']],
  [
    'DeviceRemoved',
    'a token that the server refuses',
    { as: { deviceToken: 'refused' }, path: '', shows: 'This device was removed' },
  ],
];

test('every screen has a row', () => {
  expect(new Set(ROWS.map(([name]) => name))).toEqual(new Set(allScreens.map(({ name }) => name)));
});

test.each(ROWS)('%s opens for %s', async (name, _, { shows, ...launch }) => {
  const { component } = allScreens.find((entry) => entry.name === name);
  await openApp(launch);
  await waitFor(() => {
    const opened = within(screen.UNSAFE_getByType(component));
    expect(opened.getAllByText(shows, { exact: false })[0]).toBeVisible();
  });
});
