import CarpoolDetailScreen from '../screens/CarpoolDetailScreen';
import CarpoolFormScreen from '../screens/CarpoolFormScreen';
import CarpoolsScreen from '../screens/CarpoolsScreen';
import LegFormScreen from '../screens/LegFormScreen';

export const carpoolScreens = [
  { name: 'Carpools', component: CarpoolsScreen, path: 'carpools', tab: true },
  { name: 'CarpoolDetail', component: CarpoolDetailScreen, path: 'carpools/:carpoolId' },
  { name: 'CarpoolForm', component: CarpoolFormScreen, path: 'carpool/:carpoolId?' },
  { name: 'LegForm', component: LegFormScreen, path: 'carpools/:carpoolId/leg/:legId?' },
].map((screen) => ({ ...screen, states: ['member'] }));
