import { useIsFocused } from '@react-navigation/native';
import { useAppActive } from './useAppActive';

/** True while this screen is the one in front and the app is in the foreground. */
export function useOnScreen() {
  const focused = useIsFocused();
  const active = useAppActive();
  return focused && active;
}
