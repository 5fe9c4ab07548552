import { stop } from './stop.js';

export default function accountsStops({ dana }) {
  return {
    welcome: stop(undefined, '', 'Get started'),
    'sign-in': stop(undefined, 'sign-in', 'Password'),
    settings: stop(dana, 'settings', 'Appearance'),
    password: stop(dana, 'password', 'New password'),
    'delete-account': stop(dana, 'delete-account', 'Your password'),
  };
}
