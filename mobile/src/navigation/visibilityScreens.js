import VisibilityScreen from '../screens/VisibilityScreen';

export const visibilityScreens = [
  {
    name: 'Visibility',
    component: VisibilityScreen,
    path: 'visibility/:memberId?',
    states: ['member', 'child'],
  },
];
