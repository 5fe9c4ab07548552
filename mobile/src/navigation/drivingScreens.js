import RideScreen from '../screens/RideScreen';
import StopFormScreen from '../screens/StopFormScreen';

export const drivingScreens = [
  { name: 'Ride', component: RideScreen, path: 'rides/:legId', states: ['member', 'child'] },
  {
    name: 'StopForm',
    component: StopFormScreen,
    path: 'carpools/:carpoolId/stop',
    states: ['member'],
  },
];
