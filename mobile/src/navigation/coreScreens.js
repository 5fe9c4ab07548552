import AddMemberScreen from '../screens/AddMemberScreen';
import CreateFamilyScreen from '../screens/CreateFamilyScreen';
import InviteScreen from '../screens/InviteScreen';
import MapScreen from '../screens/MapScreen';
import MemberDetailScreen from '../screens/MemberDetailScreen';
import SignInScreen from '../screens/SignInScreen';
import WelcomeScreen from '../screens/WelcomeScreen';

const IN_FAMILY = ['member', 'child'];

export const coreScreens = [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome', states: ['signedOut'] },
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', states: ['signedOut'] },
  { name: 'CreateFamily', component: CreateFamilyScreen, path: 'start', states: ['noFamily'] },
  {
    name: 'Invite',
    component: InviteScreen,
    path: 'join/:code',
    states: ['signedOut', 'noFamily', 'member'],
  },
  { name: 'Map', component: MapScreen, path: 'map', states: IN_FAMILY, tab: true },
  {
    name: 'MemberDetail',
    component: MemberDetailScreen,
    path: 'members/:memberId',
    states: IN_FAMILY,
  },
  { name: 'AddMember', component: AddMemberScreen, path: 'add-member', states: ['member'] },
];
