import AddChildScreen from '../screens/AddChildScreen';
import ChildDataScreen from '../screens/ChildDataScreen';
import ChildDayScreen from '../screens/ChildDayScreen';
import ChildPointsScreen from '../screens/ChildPointsScreen';
import ConsentScreen from '../screens/ConsentScreen';
import DeviceRemovedScreen from '../screens/DeviceRemovedScreen';
import DeviceSetupScreen from '../screens/DeviceSetupScreen';
import EditChildScreen from '../screens/EditChildScreen';
import LinkDeviceScreen from '../screens/LinkDeviceScreen';

const forGuardians = (name, component, path) => ({ name, component, path, states: ['member'] });

export const childScreens = [
  forGuardians('AddChild', AddChildScreen, 'add-child'),
  forGuardians('EditChild', EditChildScreen, 'members/:memberId/edit'),
  forGuardians('Consent', ConsentScreen, 'consent/:memberId'),
  forGuardians('DeviceSetup', DeviceSetupScreen, 'members/:memberId/device'),
  forGuardians('ChildData', ChildDataScreen, 'members/:memberId/data'),
  forGuardians('ChildDay', ChildDayScreen, 'members/:memberId/day'),
  forGuardians('ChildPoints', ChildPointsScreen, 'members/:memberId/points'),
  {
    name: 'LinkDevice',
    component: LinkDeviceScreen,
    path: 'link/:code?',
    // A linked child can change nothing, and that includes whose device this is.
    states: ['signedOut', 'noFamily', 'member', 'removed'],
  },
  { name: 'DeviceRemoved', component: DeviceRemovedScreen, path: 'removed', states: ['removed'] },
];
