import DeleteAccountScreen from '../screens/DeleteAccountScreen';
import PasswordScreen from '../screens/PasswordScreen';
import RecoverAccountScreen from '../screens/RecoverAccountScreen';
import RecoveryCodeScreen from '../screens/RecoveryCodeScreen';
import SettingsScreen from '../screens/SettingsScreen';
import SignInScreen from '../screens/SignInScreen';
import WelcomeScreen from '../screens/WelcomeScreen';

export const accountScreens = [
  { name: 'Welcome', component: WelcomeScreen, path: 'welcome', states: ['signedOut'] },
  { name: 'SignIn', component: SignInScreen, path: 'sign-in', states: ['signedOut'] },
  {
    name: 'RecoverAccount',
    component: RecoverAccountScreen,
    path: 'recover',
    states: ['signedOut'],
  },
  {
    name: 'Settings',
    component: SettingsScreen,
    path: 'settings',
    states: ['member', 'child'],
    tab: true,
  },
  { name: 'Password', component: PasswordScreen, path: 'password', states: ['member'] },
  {
    name: 'RecoveryCode',
    component: RecoveryCodeScreen,
    path: 'recovery-code',
    states: ['member', 'noFamily'],
  },
  {
    name: 'DeleteAccount',
    component: DeleteAccountScreen,
    path: 'delete-account',
    states: ['member', 'noFamily'],
  },
];
