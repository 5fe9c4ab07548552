import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import PasswordScreen from '../screens/PasswordScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import WelcomeScreen from '../screens/WelcomeScreen';

export const accountScreens = [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome', states: ['signedOut'] },
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', states: ['signedOut'] },
  {
    name: 'Settings',
    component: SettingsScreen,
    path: 'settings',
    states: ['member', 'child'],
    tab: true,
  },
  { name: 'Password', component: PasswordScreen, path: 'password', states: ['member'] },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'delete-account',
    states: ['member', 'noFamily'],
  },
];
