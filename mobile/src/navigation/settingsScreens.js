import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import PasswordScreen from '../screens/PasswordScreen';
import SettingsScreen from '../screens/SettingsScreen';
import VisibilityScreen from '../screens/VisibilityScreen';

const IN_FAMILY = ['member', 'child'];

export const settingsScreens = [
  { name: 'Settings', component: SettingsScreen, path: 'settings', states: IN_FAMILY, tab: true },
  {
    name: 'Visibility',
    component: VisibilityScreen,
    path: 'visibility/:memberId?',
    states: IN_FAMILY,
  },
  { name: 'Password', component: PasswordScreen, path: 'password', states: ['member'] },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'delete-account',
    states: ['member', 'noFamily'],
  },
];
