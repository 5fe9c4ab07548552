import AddMemberScreen from '../screens/AddMemberScreen';
import CreateFamilyScreen from '../screens/CreateFamilyScreen';
import InviteScreen from '../screens/InviteScreen';

export const familyScreens = [
  { name: 'CreateFamily', component: CreateFamilyScreen, path: 'start', states: ['noFamily'] },
  {
    name: 'Invite',
    component: InviteScreen,
    path: 'join/:code',
    states: ['signedOut', 'noFamily', 'member'],
  },
  { name: 'AddMember', component: AddMemberScreen, path: 'add-member', states: ['member'] },
];
