import AlertsScreen from '../screens/AlertsScreen';

export const alertScreens = [
  { name: 'Alerts', component: AlertsScreen, path: 'alerts', states: ['member', 'child'] },
];
