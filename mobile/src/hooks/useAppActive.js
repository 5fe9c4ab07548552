import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// iOS is "inactive" behind a system prompt, when the app can still be seen.
function isActive() {
  return AppState.currentState !== 'background';
}

export function useAppActive() {
  return useSyncExternalStore(subscribe, isActive);
}
