import { AppState } from 'react-native';

/** 'inactive' is iOS showing a system dialog or the app switcher over the app. */
export function isForeground() {
  return ['active', 'inactive'].includes(AppState.currentState);
}
