import OnMyWayScreen from '../screens/OnMyWayScreen';

export const pickupScreens = [
  { name: 'OnMyWay', component: OnMyWayScreen, path: 'on-my-way', states: ['member'] },
];
