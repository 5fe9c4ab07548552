/** @jest-environment ./test/support/withBackend.mjs */
import { screen } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { screensFor } from '../src/navigation/registry';
import { alertTarget } from '../src/utils/alertTargets';
import { openApp, tour } from './support/app';

const tapOn = (data) => ({ notification: { request: { content: { data } } } });

test('a notification opens its subject, whether or not the app was running', async () => {
  const arrival = { type: 'place:arrive', memberId: tour['child-map'].as.id };
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(arrival));
  await openApp(tour.map);
  expect((await screen.findAllByText(/Arrived at School/))[0]).toBeVisible();

  const [tap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  tap(tapOn({ type: 'carpool:removed' }));
  expect(await screen.findByText('Join with an invite link')).toBeVisible();
});

test.each([
  ['phone:silent', { memberId: 'm' }, 'MemberDetail', 'MemberDetail'],
  ['member:left', {}, 'Map', 'Map'],
  ['visibility:newViewer', {}, 'Visibility', 'Visibility'],
  ['pickup:2', {}, 'OnMyWay', 'Map'],
  ['leg:10', { carpoolId: 'c', legId: 'l' }, 'Ride', 'Ride'],
  ['leg:uncovered', { carpoolId: 'c', legId: 'l' }, 'CarpoolDetail', 'Map'],
  ['schedule:changed', { carpoolId: 'c' }, 'CarpoolDetail', 'Map'],
  ['schedule:changed', { carpoolId: 'c', followed: true }, 'ImportSchedule', 'Map'],
  ['carpool:removed', {}, 'Carpools', 'Map'],
])("%s with %j opens %s, and %s on a child's device", (type, data, ...expected) => {
  const opened = ['member', 'child'].map((status) => {
    const names = ['Tabs', ...screensFor(status).stacked.map(({ name }) => name)];
    const { name, params } = alertTarget({ type, ...data }, names);
    return params.screen ?? name;
  });
  expect(opened).toEqual(expected);
});
