import MapScreen from '../screens/MapScreen';
import MemberDetailScreen from '../screens/MemberDetailScreen';

export const mapScreens = [
  { name: 'Map', component: MapScreen, path: 'map', states: ['member', 'child'], tab: true },
  {
    name: 'MemberDetail',
    component: MemberDetailScreen,
    path: 'members/:memberId',
    states: ['member', 'child'],
  },
];
